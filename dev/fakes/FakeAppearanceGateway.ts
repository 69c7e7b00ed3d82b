import type { AppearanceGateway } from '@/gateways/appearance/AppearanceGateway';
import type { ThemePreference } from '@/lib/storage/settings';

export class FakeAppearanceGateway implements AppearanceGateway {
  theme: ThemePreference = 'SYSTEM';

  setTheme(theme: ThemePreference): void {
    this.theme = theme;
  }
}
