import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { journeyStrings } from '@/constants/strings/journey';
import { CARD_RADIUS, NEAR_BLACK } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';

/** Dark in both themes, because it sits on a hero. */
export function KnockedOutBanner() {
  const navigation = useNavigation();
  return (
    <ThemeProvider scheme="dark">
      <Touchable
        aria-label={journeyStrings.knockedOutBanner}
        onPress={() => navigation.navigate('SwitchNation')}
        pressedScale={0.98}
        style={styles.banner}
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
    backgroundColor: NEAR_BLACK,
  },
  text: { flex: 1 },
});
