import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { WHITE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

const BODY_PATH = 'M15 3 Q22 8 29 3 L42 10 L38 19 L33 17 L33 39 L11 39 L11 17 L6 19 L2 10 Z';
const TRIM_PATH = 'M15.6 4.2 Q22 10.4 28.4 4.2 M4.4 11.2 L7.2 17.4 M39.6 11.2 L36.8 17.4';
const VIEW_BOX = { width: 44, height: 40 };

/** A shirt in team colours. `mark` is its number, or initials when the player has none. */
export function Shirt({ mark, height }: { mark: string; height: number }) {
  const { colors } = useTheme();
  const width = (height * VIEW_BOX.width) / VIEW_BOX.height;
  const markStyle = { top: height * 0.32, fontSize: height * 0.44, lineHeight: height * 0.52 };
  return (
    <View style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
        {/* The outline keeps a green or navy shirt visible on the pitch. */}
        <Path
          d={BODY_PATH}
          fill={colors.teamPrimary}
          stroke={colors.textOnTeam === WHITE ? WHITE : colors.teamPrimary}
          strokeOpacity={0.85}
          strokeLinejoin="round"
        />
        <Path d={TRIM_PATH} fill="none" stroke={colors.teamSecondary} strokeWidth={2.2} />
      </Svg>
      <Text
        variant="figure"
        color="textOnTeam"
        allowFontScaling={false}
        isCentered
        style={[styles.mark, markStyle]}
      >
        {mark}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { position: 'absolute', left: 0, right: 0, fontVariant: ['proportional-nums'] },
});
