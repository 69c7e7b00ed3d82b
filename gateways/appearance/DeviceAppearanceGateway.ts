import { Appearance } from 'react-native';

import type { ThemePreference } from '@/lib/storage/settings';

import type { AppearanceGateway } from './AppearanceGateway';

const COLOR_SCHEMES = { LIGHT: 'light', DARK: 'dark', SYSTEM: 'unspecified' } as const;

export class DeviceAppearanceGateway implements AppearanceGateway {
  setTheme(theme: ThemePreference): void {
    Appearance.setColorScheme(COLOR_SCHEMES[theme]);
  }
}
