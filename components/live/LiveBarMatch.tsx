import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { liveStrings } from '@/constants/strings/live';
import { useIsOffline } from '@/contexts/OfflineContext';
import { type SideSummary, useMatchSummary } from '@/hooks/useMatchSummary';
import type { Match } from '@/lib/api/types';
import { formatMatchStatus, formatScore } from '@/lib/match/format';

import { GoalFlash } from './GoalFlash';
import { LiveDot } from './LiveDot';

/** A narrower screen has no room for flags beside "Suspended" or "Pens 2 – 2". */
const MIN_WIDTH_WITH_FLAGS = 360;

interface LiveBarMatchProps {
  match: Match;
  isCelebrating: boolean;
  trailing: ReactNode;
}

export function LiveBarMatch({ match: snapshotMatch, isCelebrating, trailing }: LiveBarMatchProps) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { match, home, away, spokenLabel } = useMatchSummary(snapshotMatch);
  const hasFlags = useWindowDimensions().width >= MIN_WIDTH_WITH_FLAGS;
  const restingColor = isOffline ? 'textSecondary' : 'textPrimary';
  const color = isCelebrating ? 'textOnTeam' : restingColor;

  function renderCode({ team }: SideSummary) {
    return (
      <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={1.1}>
        {team?.code}
      </Text>
    );
  }

  function renderStatus() {
    if (isOffline) return <OfflineLabel />;
    if (isCelebrating) return <GoalFlash />;
    return (
      <View style={styles.status}>
        <LiveDot />
        <Text
          variant="captionStrong"
          color="statusLive"
          maxFontSizeMultiplier={1.1}
          style={styles.clock}
        >
          {formatMatchStatus(match)}
        </Text>
      </View>
    );
  }

  return (
    <Touchable
      aria-label={`${isOffline ? commonStrings.offline : liveStrings.liveBar}: ${spokenLabel}`}
      onPress={() => navigation.navigate('MatchCentre', { matchId: match.id })}
      pressedScale={0.98}
      style={styles.row}
    >
      <View style={styles.leading}>{renderStatus()}</View>
      <View style={styles.teams}>
        {renderCode(home)}
        {hasFlags && <Flag team={home.team} size={20} hasRing={isCelebrating} />}
        <Text variant="score" color={color} maxFontSizeMultiplier={1.1}>
          {formatScore(match.homeGoals, match.awayGoals)}
        </Text>
        {hasFlags && <Flag team={away.team} size={20} hasRing={isCelebrating} />}
        {renderCode(away)}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </Touchable>
  );
}

export function OfflineLabel() {
  return (
    <View style={styles.status}>
      <Icon name="cloud-offline-outline" size={15} color="textSecondary" />
      <Text variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={1.1}>
        {commonStrings.offline}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
  },
  leading: { flex: 1, minWidth: 86, alignItems: 'flex-start' },
  status: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  clock: { flexShrink: 1 },
  teams: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: { flex: 1, alignItems: 'flex-end' },
});
