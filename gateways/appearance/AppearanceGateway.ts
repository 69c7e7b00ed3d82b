import type { ThemePreference } from '@/lib/storage/settings';

export interface AppearanceGateway {
  /** Themes what the system draws for the app: keyboard, share sheet, prompts, navigation bar. */
  setTheme(theme: ThemePreference): void;
}
