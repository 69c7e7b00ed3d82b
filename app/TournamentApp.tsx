import { useMemo } from 'react';

import { Toast } from '@/components/ui/Toast';
import { OfflineContext } from '@/contexts/OfflineContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { TournamentContext } from '@/contexts/TournamentContext';
import { useLiveSync } from '@/hooks/sync/useLiveSync';
import { useResource } from '@/hooks/sync/useResource';
import { useFollowState } from '@/hooks/useFollowState';
import { usePreferredScheme } from '@/hooks/usePreferredScheme';
import { tournamentResource } from '@/lib/sync/resources';
import { indexTournament } from '@/lib/team/indexTournament';

import { FollowingApp } from './FollowingApp';
import { NavigationRoot } from './navigation/NavigationRoot';
import { NationPickerScreen } from './screens/NationPickerScreen';
import { TournamentLoadingScreen } from './screens/TournamentLoadingScreen';

/** Keeps the snapshot current, and chooses between loading, the nation picker and the app. */
export function TournamentApp() {
  const scheme = usePreferredScheme();
  const snapshotState = useResource(tournamentResource);
  const { data: snapshot, isError, refetch } = snapshotState;
  const tournament = useMemo(() => snapshot && indexTournament(snapshot), [snapshot]);
  const { isOffline } = useLiveSync(snapshotState);
  const { followState } = useFollowState();
  const team = tournament?.findTeam(followState?.teamId);

  return (
    <ThemeProvider scheme={scheme} team={team}>
      <OfflineContext value={isOffline}>
        <NavigationRoot>
          {tournament ? (
            <TournamentContext value={tournament}>
              {team ? <FollowingApp /> : <NationPickerScreen />}
            </TournamentContext>
          ) : (
            <TournamentLoadingScreen
              isFirstLaunch={followState === null}
              isError={isError}
              onRetry={refetch}
            />
          )}
        </NavigationRoot>
        <Toast />
      </OfflineContext>
    </ThemeProvider>
  );
}
