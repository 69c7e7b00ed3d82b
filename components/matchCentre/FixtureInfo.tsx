import { Card, Divider } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { matchCentreStrings } from '@/constants/strings/matchCentre';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import type { Match } from '@/lib/api/types';

/** In place of the timeline before kick-off. */
export function FixtureInfo({ match }: { match: Match }) {
  const formatter = useDateFormatter();
  if (match.status === 'POSTPONED') {
    return (
      <EmptyState
        icon="hourglass-outline"
        title={matchCentreStrings.postponedTitle}
        message={matchCentreStrings.postponedMessage}
      />
    );
  }
  return (
    <>
      <Card>
        <ListRow
          icon="time"
          title={`${formatter.formatDay(match.kickoffUtc)} · ${formatter.formatTime(match.kickoffUtc)}`}
          subtitle={matchCentreStrings.kickoff}
        />
        <Divider />
        <ListRow icon="location" title={match.venue} subtitle={matchCentreStrings.venue} />
      </Card>
      <EmptyState
        icon="stopwatch-outline"
        title={matchCentreStrings.notStartedTitle}
        message={matchCentreStrings.notStartedMessage}
      />
    </>
  );
}
