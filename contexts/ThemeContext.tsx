import { createContext, type ReactNode, use, useMemo } from 'react';

import {
  type ColorScheme,
  createTheme,
  type TeamColors,
  type Theme,
} from '@/lib/theme/createTheme';

const ThemeContext = createContext<{ theme: Theme; team?: TeamColors }>({
  theme: createTheme('dark'),
});

interface ThemeProviderProps {
  /** Defaults to the enclosing provider's. */
  scheme?: ColorScheme;
  /** Defaults to the enclosing provider's. */
  team?: TeamColors;
  children: ReactNode;
}

/** Nest it to draw a subtree in another team's colours or in a fixed scheme. */
export function ThemeProvider({ scheme, team, children }: ThemeProviderProps) {
  const parent = use(ThemeContext);
  const resolvedScheme = scheme ?? parent.theme.scheme;
  const { primaryColor, secondaryColor } = team ?? parent.team ?? {};

  const value = useMemo(() => {
    const colors = primaryColor && secondaryColor ? { primaryColor, secondaryColor } : undefined;
    return { theme: createTheme(resolvedScheme, colors), team: colors };
  }, [resolvedScheme, primaryColor, secondaryColor]);

  return <ThemeContext value={value}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext).theme;
}
