import type { ComponentProps } from 'react';

import { Text } from '@/components/ui/Text';

import { MAX_CHART_FONT_SCALE } from './useChartLayout';

/** Text in a table or a bracket card, which grows only as far as its column does. */
export function ChartText(props: ComponentProps<typeof Text>) {
  return <Text maxFontSizeMultiplier={MAX_CHART_FONT_SCALE} {...props} />;
}
