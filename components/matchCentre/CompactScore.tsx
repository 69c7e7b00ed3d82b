import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import type { MatchSummary } from '@/hooks/useMatchSummary';
import { formatMatchStatus, formatScore } from '@/lib/match/format';
import { hasStarted, isInProgress } from '@/lib/match/status';

const MAX_FONT_SCALE = 1.15;

/** Replaces the header's title once the scoreboard has scrolled away. */
export function CompactScore({ summary }: { summary: MatchSummary }) {
  const formatter = useDateFormatter();
  const { match, home, away, spokenLabel } = summary;
  return (
    <View accessible aria-label={spokenLabel} testID="compact-score" style={styles.row}>
      <TeamCode code={home.team?.code} />
      <Flag team={home.team} size={26} />
      <View style={styles.center}>
        <Text variant="score" maxFontSizeMultiplier={1}>
          {hasStarted(match)
            ? formatScore(match.homeGoals, match.awayGoals)
            : formatter.formatTime(match.kickoffUtc)}
        </Text>
        <Text
          variant="micro"
          color={isInProgress(match) ? 'statusLive' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {formatMatchStatus(match)}
        </Text>
      </View>
      <Flag team={away.team} size={26} />
      <TeamCode code={away.team?.code} />
    </View>
  );
}

function TeamCode({ code }: { code: string | undefined }) {
  return (
    <Text
      variant="bodyStrong"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      isCentered
      style={styles.code}
    >
      {code}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  center: { minWidth: 64, alignItems: 'center', paddingBottom: 4 },
  code: { minWidth: 38 },
});
