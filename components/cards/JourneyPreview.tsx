import { useJourney } from '@/hooks/useJourney';
import type { Team } from '@/lib/api/types';

import { CardUnavailable } from './CardPlaceholder';
import { CardPreview } from './CardPreview';
import { JourneyCard } from './JourneyCard';

export function JourneyPreview({ team }: { team: Team }) {
  const journey = useJourney(team).data;
  if (!journey) return <CardUnavailable />;

  return (
    <CardPreview team={team}>
      <JourneyCard team={team} journey={journey} />
    </CardPreview>
  );
}
