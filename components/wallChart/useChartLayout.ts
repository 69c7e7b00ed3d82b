import { useWindowDimensions } from 'react-native';

import type { ChartLayout } from '@/lib/wallChart/tableLayout';

export const MAX_CHART_FONT_SCALE = 1.3;
/** Screen widths per unit of font scale. */
const MIN_REGULAR_WIDTH = 375;
const MIN_COMPACT_WIDTH = 295;

export function useChartLayout(): ChartLayout {
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), MAX_CHART_FONT_SCALE);
  if (width / scale >= MIN_REGULAR_WIDTH) return { scale, density: 'regular' };
  return { scale, density: width / scale >= MIN_COMPACT_WIDTH ? 'compact' : 'narrow' };
}
