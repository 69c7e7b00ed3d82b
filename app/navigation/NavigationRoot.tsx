import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useTheme } from '@/contexts/ThemeContext';

/** Gives the navigators and the native root view the theme's background. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const background = colors.screenBackground;

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background },
    }),
    [scheme, background],
  );

  useEffect(() => void setBackgroundColorAsync(background), [background]);

  return <NavigationContainer theme={navigationTheme}>{children}</NavigationContainer>;
}
