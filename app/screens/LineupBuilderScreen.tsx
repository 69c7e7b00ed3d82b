import type { RootScreenProps } from '@/app/navigation/routes';
import { LineupBuilder } from '@/components/lineup/LineupBuilder';
import { PitchSkeleton } from '@/components/lineup/PitchSkeleton';
import { SquadPlaceholder } from '@/components/squad/SquadPlaceholder';
import { TeamScope } from '@/components/squad/TeamScope';
import { BottomInset } from '@/components/ui/BottomInset';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { lineupStrings } from '@/constants/strings/lineup';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useSquad } from '@/hooks/useSquad';

export function LineupBuilderScreen({ route }: RootScreenProps<'LineupBuilder'>) {
  const followedTeam = useFollowedTeam();
  const { teamId = followedTeam.id, lineupId } = route.params ?? {};
  const squadState = useSquad(teamId);
  const squad = squadState.data;

  return (
    <TeamScope teamId={teamId}>
      {() => (
        <Screen>
          {squad ? (
            <LineupBuilder key={lineupId} teamId={teamId} squad={squad} lineupId={lineupId} />
          ) : (
            <>
              <StackHeader title={lineupStrings.pickLineup} />
              <SquadPlaceholder squadState={squadState} skeleton={<PitchSkeleton />} />
            </>
          )}
          <BottomInset />
        </Screen>
      )}
    </TeamScope>
  );
}
