import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { type ColorToken, Text } from '@/components/ui/Text';
import { journeyStrings } from '@/constants/strings/journey';
import { textVariants } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Outlook, OutlookScenario } from '@/lib/journey/types';
import { isFinished } from '@/lib/match/status';

import { ThirdPlaceMeter } from './ThirdPlaceMeter';

const strings = journeyStrings.outlook;
const LABEL_WIDTH = 38;
const VERDICT_ICONS: Record<OutlookScenario['verdict'], { name: IconName; color: ColorToken }> = {
  THROUGH: { name: 'checkmark-circle', color: 'statusLive' },
  DEPENDS: { name: 'help-circle', color: 'statusWarning' },
  OUT: { name: 'close-circle', color: 'statusError' },
};

/** "What do we need?" */
export function OutlookCard({ outlook: { lastMatch, thirdPlace } }: { outlook: Outlook }) {
  const { colors } = useTheme();
  const match = useTournament().findMatch(lastMatch?.matchId);
  // The snapshot can report full time before the journey does.
  if (match && isFinished(match)) return null;

  return (
    <Card style={styles.card}>
      <View style={[styles.accent, { backgroundColor: colors.teamLine }]} />
      <Text role="heading" variant="label" color="teamAccent">
        {strings.title}
      </Text>
      {lastMatch && <ScenarioRows scenarios={lastMatch.scenarios} />}
      {thirdPlace && (
        <>
          <Text variant="bodyStrong">{thirdPlace.text}</Text>
          <ThirdPlaceMeter rank={thirdPlace.rank} />
        </>
      )}
    </Card>
  );
}

function ScenarioRows({ scenarios }: { scenarios: OutlookScenario[] }) {
  const [firstScenario] = scenarios;
  if (firstScenario && scenarios.every(({ text }) => text === firstScenario.text)) {
    return <ScenarioRow label={strings.anyOutcome} scenario={firstScenario} />;
  }
  return scenarios.map((scenario) => (
    <ScenarioRow
      key={scenario.outcome}
      label={strings.outcomes[scenario.outcome]}
      scenario={scenario}
    />
  ));
}

function ScenarioRow({ label, scenario }: { label: string; scenario: OutlookScenario }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible aria-label={`${label}: ${scenario.text}`} style={styles.row}>
      <Icon {...VERDICT_ICONS[scenario.verdict]} />
      <Text variant="button" style={[styles.label, { minWidth: LABEL_WIDTH * fontScale }]}>
        {label}
      </Text>
      <Text style={styles.text}>{scenario.text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, marginTop: 12, padding: 14, paddingLeft: 18 },
  accent: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
  row: { flexDirection: 'row', gap: 8 },
  label: { lineHeight: textVariants.body.lineHeight },
  text: { flex: 1 },
});
