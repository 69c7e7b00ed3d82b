import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = 'app.pennant.fan';
const NIGHT_BLUE = '#050E19';
const AMBER = '#F5B524';

const config: ExpoConfig = {
  name: 'Pennant',
  slug: 'pennant',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: NIGHT_BLUE,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-font',
    'expo-image',
    'expo-localization',
    'expo-web-browser',
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NIGHT_BLUE },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: AMBER, defaultChannel: 'GOAL' },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Pennant adds your nation’s fixtures and keeps them up to date.',
        remindersPermission: false,
      },
    ],
    [
      'expo-tracking-transparency',
      { userTrackingPermission: 'Pennant uses this to show ads that suit the nation you follow.' },
    ],
  ],
};

export default config;
