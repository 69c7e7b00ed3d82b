import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, PILL_RADIUS } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import type { ColorToken } from './Text';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorToken;
  backgroundColor?: string;
}

export function IconButton({ icon, label, onPress, color, backgroundColor }: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      pressedScale={0.9}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={backgroundColor ? 21 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PILL_RADIUS,
  },
});
