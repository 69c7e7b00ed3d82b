import { View } from 'react-native';

import { RED_CARD, YELLOW_CARD } from '@/constants/tokens';

/** A referee's card. */
export function CardIcon({ color, height = 16 }: { color: 'yellow' | 'red'; height?: number }) {
  const backgroundColor = color === 'red' ? RED_CARD : YELLOW_CARD;
  return (
    <View style={{ width: height * 0.72, height, borderRadius: height / 7, backgroundColor }} />
  );
}
