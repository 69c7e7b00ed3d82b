import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Icon } from '@/components/ui/Icon';
import { ChartText } from '@/components/wallChart/ChartText';
import { useChartLayout } from '@/components/wallChart/useChartLayout';
import type { SideSummary } from '@/hooks/useMatchSummary';
import type { Team } from '@/lib/api/types';

interface BracketSideProps {
  side: SideSummary;
  /** Stands in for the placeholder. */
  projectedTeam: Team | undefined;
  hasScore: boolean;
  isLive: boolean;
  isWide?: boolean;
}

export function BracketSide({ side, projectedTeam, hasScore, isLive, isWide }: BracketSideProps) {
  const { density } = useChartLayout();
  const team = side.team ?? projectedTeam;
  const color = side.hasLost ? 'textSecondary' : 'textPrimary';
  const hasRoomForName = isWide || density !== 'narrow';

  if (!team) {
    return (
      <View style={[styles.side, isWide && styles.wideSide]}>
        {(isWide || density === 'regular') && <Flag team={undefined} size={isWide ? 30 : 20} />}
        <ChartText
          variant={isWide ? 'bodyStrong' : 'micro'}
          color="textSecondary"
          style={styles.name}
        >
          {side.name}
        </ChartText>
      </View>
    );
  }

  return (
    <View style={[styles.side, isWide && styles.wideSide]}>
      <Flag team={team} size={isWide ? 30 : 20} />
      <ChartText variant={isWide ? 'heading' : 'captionStrong'} color={color} style={styles.name}>
        {hasRoomForName ? team.name : team.code}
      </ChartText>
      {projectedTeam && <Icon name="hourglass-outline" size={13} color="statusWarning" />}
      {hasScore && (
        <ChartText variant={isWide ? 'score' : 'figure'} color={isLive ? 'statusLive' : color}>
          {side.goals}
        </ChartText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  wideSide: { gap: 10 },
  name: { flex: 1 },
});
