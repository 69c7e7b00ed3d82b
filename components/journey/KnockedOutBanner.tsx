import { useNavigation } from '@react-navigation/native';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { journeyStrings } from '@/constants/strings/journey';
import { basePalettes, CARD_RADIUS } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';

/** Dark in both themes, so that it stands out on any hero. */
export function KnockedOutBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  return (
    <ThemeProvider scheme="dark">
      <Touchable
        aria-label={journeyStrings.knockedOutBanner}
        onPress={() => navigation.navigate('SwitchNation')}
        pressedScale={0.98}
        style={[styles.banner, style]}
      >
        <Icon name="flag" size={18} />
        <Text variant="bodyStrong" style={styles.text}>
          {journeyStrings.knockedOutBanner}
        </Text>
        <Icon name="chevron-forward" size={18} />
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: CARD_RADIUS,
    backgroundColor: basePalettes.dark.surface,
  },
  text: { flex: 1 },
});
