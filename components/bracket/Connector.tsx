import { G, Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { mixColors } from '@/lib/theme/contrast';
import type { PathState } from '@/lib/wallChart/bracket';

const IDLE_COLOR_RATIO = 0.3;
const IDLE_STROKE_WIDTH = 1.5;
const STROKE_WIDTHS: Record<PathState, number> = { REACHED: 4, POSSIBLE: 2.5 };

interface ConnectorProps {
  pathData: string;
  /** Undefined off the followed team's path. */
  state: PathState | undefined;
}

export function Connector({ pathData, state }: ConnectorProps) {
  const { colors } = useTheme();
  const idleColor = mixColors(colors.screenBackground, colors.textSecondary, IDLE_COLOR_RATIO);
  return (
    <G fill="none" strokeLinejoin="round">
      <Path
        d={pathData}
        stroke={state ? colors.teamLine : idleColor}
        strokeWidth={state ? STROKE_WIDTHS[state] : IDLE_STROKE_WIDTH}
        strokeDasharray={state === 'POSSIBLE' ? '4 4' : undefined}
      />
      {state === 'REACHED' && <Path d={pathData} stroke={colors.teamControl} strokeWidth={2} />}
    </G>
  );
}
