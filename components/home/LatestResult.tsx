import { MatchListItem } from '@/components/match/MatchListItem';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { homeStrings } from '@/constants/strings/home';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTournament } from '@/contexts/TournamentContext';
import { involvesTeam } from '@/lib/match/status';
import { findLatestResult } from '@/lib/match/teamMatches';

/** Until the team has a result, the opening match is shown instead, unless the hero has it. */
export function LatestResult({ teamId }: { teamId: number }) {
  const formatter = useDateFormatter();
  const { matches } = useTournament();
  const result = findLatestResult(matches, teamId);
  const match = result ?? matches[0];
  if (!match || (!result && involvesTeam(match, teamId))) return null;

  return (
    <>
      <SectionHeader
        title={result ? homeStrings.latestResult : homeStrings.openingMatch}
        trailing={
          <Text variant="caption" color="textSecondary">
            {formatter.formatDay(match.kickoffUtc)}
          </Text>
        }
      />
      <Card>
        <MatchListItem match={match} />
      </Card>
    </>
  );
}
