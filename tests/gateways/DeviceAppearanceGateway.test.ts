import { Appearance } from 'react-native';

import { DeviceAppearanceGateway } from '@/gateways/appearance/DeviceAppearanceGateway';

it.each([
  ['LIGHT', 'light'],
  ['DARK', 'dark'],
  ['SYSTEM', 'unspecified'],
])('sets the theme %s as the colour scheme %s', (theme, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  new DeviceAppearanceGateway().setTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
