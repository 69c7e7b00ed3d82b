import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { liveStrings } from '@/constants/strings/live';
import { CARD_RADIUS } from '@/constants/tokens';
import { useIsOffline } from '@/contexts/OfflineContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useIsLiveBarVisible } from '@/hooks/useIsLiveBarVisible';
import { useLiveMatches, useSpoilerDelay } from '@/hooks/useLive';
import { useRecentGoal } from '@/hooks/useRecentGoal';

import { LiveBarMatch, OfflineLabel } from './LiveBarMatch';

const CYCLE_INTERVAL_MS = 5_000;

function useCycleCount(isCycling: boolean): number {
  const [cycleCount, setCycleCount] = useState(0);
  useEffect(() => {
    if (!isCycling) return;
    const intervalId = setInterval(() => setCycleCount((count) => count + 1), CYCLE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isCycling]);
  return cycleCount;
}

/** It takes its own space in the layout, so it never covers content. It is dark in both themes. */
export function LiveBar() {
  const isFocused = useIsFocused();
  const isVisible = useIsLiveBarVisible();
  const isOffline = useIsOffline();
  const tournament = useTournament();
  const matches = useLiveMatches();
  const goal = useRecentGoal(isFocused);
  const { activeDelaySeconds } = useSpoilerDelay();
  const cycleCount = useCycleCount(isFocused && matches.length > 1 && !goal);

  const goalMatch = matches.find(({ id }) => id === goal?.matchId);
  const match = goalMatch ?? matches[cycleCount % matches.length];
  const isCelebrating = goalMatch !== undefined && !isOffline;
  const isDelayed = activeDelaySeconds > 0 && !isOffline;
  if (!isVisible) return null;

  return (
    <ThemeProvider scheme="dark" team={tournament.findTeam(goal?.teamId)}>
      <BarFrame isCelebrating={isCelebrating}>
        {match ? (
          <LiveBarMatch
            match={match}
            isCelebrating={isCelebrating}
            trailing={
              !isDelayed &&
              !isCelebrating && (
                <PageIndicator index={matches.indexOf(match)} count={matches.length} />
              )
            }
          />
        ) : (
          <View style={styles.message}>
            {isOffline ? (
              <OfflineLabel />
            ) : (
              <Text variant="captionStrong" color="textSecondary">
                {liveStrings.holdingBack(activeDelaySeconds)}
              </Text>
            )}
          </View>
        )}
        {isDelayed && <RevealButton />}
      </BarFrame>
    </ThemeProvider>
  );
}

function BarFrame({ isCelebrating, children }: { isCelebrating: boolean; children: ReactNode }) {
  const { colors } = useTheme();
  const backgroundColor = isCelebrating ? colors.teamPrimary : colors.surface;
  return (
    <View testID="live-bar" style={[styles.bar, { backgroundColor, borderColor: colors.divider }]}>
      {children}
    </View>
  );
}

function PageIndicator({ index, count }: { index: number; count: number }) {
  const { colors } = useTheme();
  if (count === 1) return <Icon name="chevron-forward" size={18} color="textSecondary" />;
  return (
    <View style={styles.pages}>
      {Array.from({ length: count }, (_, pageIndex) => (
        <View
          key={pageIndex}
          style={[
            styles.page,
            { backgroundColor: colors.textPrimary },
            pageIndex === index && styles.currentPage,
          ]}
        />
      ))}
    </View>
  );
}

function RevealButton() {
  const { colors } = useTheme();
  const { activeDelaySeconds, revealLatest } = useSpoilerDelay();
  return (
    <Touchable
      aria-label={liveStrings.revealLabel(activeDelaySeconds)}
      onPress={revealLatest}
      style={[styles.revealButton, { backgroundColor: colors.surfaceRaised }]}
    >
      <Icon name="eye-off-outline" size={16} />
      <Text variant="micro" maxFontSizeMultiplier={1.1}>
        {liveStrings.formatDelay(activeDelaySeconds)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 48,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: 10,
    marginVertical: 6,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    overflow: 'hidden',
  },
  message: { flex: 1, alignItems: 'center' },
  pages: { flexDirection: 'row', gap: 3 },
  page: { width: 5, height: 5, borderRadius: 3, opacity: 0.35 },
  currentPage: { width: 13, opacity: 1 },
  revealButton: { width: 48, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
});
