import { useWindowDimensions } from 'react-native';

import { SCREEN_MARGIN } from '@/constants/tokens';

export const TILE_GAP = 10;
const MIN_TILE_WIDTH = 88;
const MAX_COLUMN_COUNT = 3;

export function useTileWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth = width - 2 * SCREEN_MARGIN + TILE_GAP;
  const fittingCount = Math.floor(availableWidth / (MIN_TILE_WIDTH * fontScale + TILE_GAP));
  const columnCount = Math.min(Math.max(fittingCount, 2), MAX_COLUMN_COUNT);
  return Math.floor(availableWidth / columnCount - TILE_GAP);
}
