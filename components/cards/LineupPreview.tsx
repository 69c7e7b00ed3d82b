import { useState } from 'react';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { cardStrings } from '@/constants/strings/cards';
import { useRatingPrompt } from '@/hooks/lineup/useRatingPrompt';
import { useSquad } from '@/hooks/useSquad';
import type { Team } from '@/lib/api/types';
import { type Lineup, resolveLineup } from '@/lib/lineup/storedLineups';

import { CardSkeleton } from './CardPlaceholder';
import { CardPreview } from './CardPreview';
import { LineupCard } from './LineupCard';

const FIGURE_OPTIONS = [
  { value: false, label: cardStrings.shirts },
  { value: true, label: cardStrings.photos },
];

export function LineupPreview({ lineup, team }: { lineup: Lineup; team: Team }) {
  const squad = useSquad(team.id).data;
  const requestRatingOnce = useRatingPrompt();
  const [hasPhotos, setHasPhotos] = useState(false);
  if (!squad) return <CardSkeleton />;

  const selection = resolveLineup(lineup, squad);
  const controls = selection.players.some((player) => player?.photoUrl) && (
    <SegmentedControl options={FIGURE_OPTIONS} selectedValue={hasPhotos} onChange={setHasPhotos} />
  );
  return (
    <CardPreview team={team} controls={controls} onShared={requestRatingOnce}>
      <LineupCard team={team} title={lineup.title} selection={selection} hasPhotos={hasPhotos} />
    </CardPreview>
  );
}
