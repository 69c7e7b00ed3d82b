import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, PILL_RADIUS, WHITE } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';

const CORNER_INSET = 14;

interface PitchButtonProps {
  side: 'left' | 'right';
  icon: IconName;
  text: string;
  label: string;
  onPress: () => void;
}

/** A button in a bottom corner of the pitch, beside the goalkeeper. */
export function PitchButton({ side, icon, text, label, onPress }: PitchButtonProps) {
  return (
    <ThemeProvider scheme="light">
      <Touchable
        aria-label={label}
        onPress={onPress}
        style={[styles.button, { [side]: CORNER_INSET }]}
      >
        <Icon name={icon} size={15} />
        <Text variant="captionStrong" maxFontSizeMultiplier={1.15}>
          {text}
        </Text>
      </Touchable>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    bottom: CORNER_INSET,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 12,
    borderRadius: PILL_RADIUS,
    backgroundColor: WHITE,
  },
});
