import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { Toast } from '@/components/ui/Toast';
import { OfflineContext } from '@/contexts/OfflineContext';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { TournamentContext } from '@/contexts/TournamentContext';
import { useLiveSync } from '@/hooks/sync/useLiveSync';
import { useResource } from '@/hooks/sync/useResource';
import { useFollowState } from '@/hooks/useFollowState';
import { useSettings } from '@/hooks/useSettings';
import { tournamentResource } from '@/lib/sync/resources';
import { indexTournament } from '@/lib/team/indexTournament';
import type { ColorScheme } from '@/lib/theme/createTheme';

import { FollowingApp } from './FollowingApp';
import { NavigationRoot } from './navigation/NavigationRoot';
import { NationPickerScreen } from './screens/NationPickerScreen';
import { TournamentLoadingScreen } from './screens/TournamentLoadingScreen';

function usePreferredScheme(): ColorScheme {
  const systemScheme = useColorScheme();
  const { theme } = useSettings().settings;
  const isDark = theme === 'SYSTEM' ? systemScheme === 'dark' : theme === 'DARK';
  return isDark ? 'dark' : 'light';
}

/** Keeps the snapshot current, and chooses between loading, the nation picker and the app. */
export function TournamentApp() {
  const { data: snapshot, isError, refetch } = useResource(tournamentResource);
  const tournament = useMemo(() => snapshot && indexTournament(snapshot), [snapshot]);
  const { isOffline } = useLiveSync(snapshot?.matches ?? []);
  const { followState } = useFollowState();
  const team = tournament?.findTeam(followState?.teamId);

  return (
    <ThemeProvider scheme={usePreferredScheme()} team={team}>
      <OfflineContext value={isOffline || isError}>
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
