import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { commonStrings } from '@/constants/strings/common';
import { MARK_PATH } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { type ColorToken, Text } from './Text';

/** The pennant and the app's name. */
export function BrandMark({ size = 20, color }: { size?: number; color: ColorToken }) {
  const { colors } = useTheme();
  const nameStyle = { fontSize: size * 0.9, lineHeight: size * 1.1, letterSpacing: size * 0.12 };
  return (
    <View style={[styles.row, { gap: size * 0.3 }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={MARK_PATH} fill={colors[color]} />
      </Svg>
      <Text
        variant="figure"
        color={color}
        allowFontScaling={false}
        style={[styles.name, nameStyle]}
      >
        {commonStrings.appName}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { textTransform: 'uppercase' },
});
