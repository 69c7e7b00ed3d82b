import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { journeyStrings } from '@/constants/strings/journey';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { TITLE_STAGES } from '@/constants/tournament';
import { useTheme } from '@/contexts/ThemeContext';
import type { Journey, Team } from '@/lib/api/types';
import { formatJourneyHeadline } from '@/lib/journey/format';
import { isStageReached } from '@/lib/journey/sections';
import type { JourneyStage } from '@/lib/journey/types';
import { applyOpacity } from '@/lib/theme/contrast';

const DOT_SIZE = 20;
const UNKNOWN_STAGES = TITLE_STAGES.map((stage): JourneyStage => ({ stage, state: 'UPCOMING' }));

/** Opens the Journey. Without `journey`, it shows the six stages with none marked. */
export function StageProgress({ team, journey }: { team: Team; journey: Journey | undefined }) {
  const navigation = useNavigation();
  const stages = journey?.stages ?? UNKNOWN_STAGES;
  const labelParts = [
    commonStrings.openJourney(team.name),
    journey && formatJourneyHeadline(journey, team),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(': ')}
      onPress={() => navigation.navigate('Journey', { teamId: team.id })}
      pressedScale={0.98}
      style={styles.progress}
    >
      {stages.map(({ stage, state }, index) => (
        <View key={stage} style={styles.stage}>
          <View style={styles.track}>
            <Segment state={index > 0 ? state : undefined} />
            <Dot state={state} />
            <Segment state={stages[index + 1]?.state} />
          </View>
          <Text variant="micro" color="textOnTeam" maxFontSizeMultiplier={1.3}>
            {journeyStrings.shortStages[stage]}
          </Text>
        </View>
      ))}
      <View style={styles.chevron}>
        <Icon name="chevron-forward" size={DOT_SIZE} color="textOnTeam" />
      </View>
    </Touchable>
  );
}

function useStageColor(state: JourneyStage['state'] | undefined): string {
  const { textOnTeam } = useTheme().colors;
  return state && isStageReached(state) ? textOnTeam : applyOpacity(textOnTeam, 0.35);
}

/** Half of the line that leads to a stage in `state`; blank at either end of the track. */
function Segment({ state }: { state: JourneyStage['state'] | undefined }) {
  const backgroundColor = useStageColor(state);
  const height = state && isStageReached(state) ? 3 : 2;
  return <View style={[styles.segment, state && { height, backgroundColor }]} />;
}

function Dot({ state }: { state: JourneyStage['state'] }) {
  const color = useStageColor(state);
  return (
    <View
      style={[
        styles.dot,
        { borderColor: color },
        state === 'PASSED' && { backgroundColor: color },
        state === 'CURRENT' && styles.currentDot,
      ]}
    >
      {state === 'PASSED' && <Icon name="checkmark" size={14} color="teamPrimary" />}
      {state === 'ELIMINATED' && <Icon name="close" size={14} color="textOnTeam" />}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    marginLeft: -8,
    marginBottom: -4,
    paddingTop: 4,
  },
  stage: { flex: 1, alignItems: 'center', gap: 5 },
  track: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center' },
  segment: { flex: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: DOT_SIZE / 2,
  },
  currentDot: { borderWidth: 5 },
  chevron: { marginLeft: -4, marginRight: -4 },
});
