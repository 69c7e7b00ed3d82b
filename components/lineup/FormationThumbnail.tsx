import Svg, { Circle, Rect } from 'react-native-svg';

import { WHITE } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { calculateSlotLayouts, getRowSizes } from '@/lib/lineup/pitchLayout';
import type { Lineup } from '@/lib/lineup/storedLineups';

import { PITCH_SURFACES } from './Pitch';

const WIDTH = 52;
const HEIGHT = 62;
const INSET = 4;

/** The lineup's shape as dots. An empty slot is an outline. */
export function FormationThumbnail({ lineup }: { lineup: Lineup }) {
  const { colors } = useTheme();
  return (
    <Svg width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} rx={10} fill={PITCH_SURFACES.grass.stripes[0]} />
      {calculateSlotLayouts(getRowSizes(lineup.formation)).map(({ x, y }, slotIndex) => {
        const isFilled = typeof lineup.slots[slotIndex]?.playerId === 'number';
        return (
          <Circle
            key={slotIndex}
            cx={INSET + x * (WIDTH - 2 * INSET)}
            cy={INSET + y * (HEIGHT - 2 * INSET)}
            r={3}
            fill={isFilled ? colors.teamPrimary : 'none'}
            stroke={WHITE}
            strokeOpacity={isFilled ? 1 : 0.4}
          />
        );
      })}
    </Svg>
  );
}
