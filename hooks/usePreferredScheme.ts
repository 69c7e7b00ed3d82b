import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useGateways } from '@/contexts/ServicesContext';
import type { ColorScheme } from '@/lib/theme/createTheme';

import { useSettings } from './useSettings';

/** Mounted once. Resolves the theme setting, and applies it to what the system draws. */
export function usePreferredScheme(): ColorScheme {
  const { appearance } = useGateways();
  const { theme } = useSettings().settings;
  const systemScheme = useColorScheme();

  useEffect(() => appearance.setTheme(theme), [appearance, theme]);

  const isDark = theme === 'SYSTEM' ? systemScheme === 'dark' : theme === 'DARK';
  return isDark ? 'dark' : 'light';
}
