import { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';
import { mixColors } from '@/lib/theme/contrast';
import type { PathState } from '@/lib/wallChart/bracket';

const IDLE_COLOR_RATIO = 0.3;

interface ConnectorProps {
  pathData: string;
  /** Undefined off the followed team's path. */
  state: PathState | undefined;
}

export function Connector({ pathData, state }: ConnectorProps) {
  const { colors } = useTheme();
  const idleColor = mixColors(colors.screenBackground, colors.textSecondary, IDLE_COLOR_RATIO);
  return (
    <Path
      d={pathData}
      fill="none"
      stroke={state ? colors.teamLine : idleColor}
      strokeWidth={state ? 2.5 : 1.5}
      strokeDasharray={state === 'POSSIBLE' ? '4 4' : undefined}
      strokeLinejoin="round"
    />
  );
}
