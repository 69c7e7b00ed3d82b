import Constants from 'expo-constants';
import { Platform } from 'react-native';

interface LaunchOptions {
  apiUrl: string;
  stubUrl: string;
  fontScale: number;
  hasMenu: boolean;
}

/** A phone reaches this computer at the address from which it loaded the bundle. */
function applyMetroHost(url: string): string {
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return metroHost ? url.replace('localhost', metroHost) : url;
}

/** In the browser, `?api=` and `?stub=` point the app at a test's servers and hide the menu. */
export function readLaunchOptions(): LaunchOptions {
  const query = new URLSearchParams(Platform.OS === 'web' ? location.search : '');
  return {
    apiUrl: query.get('api') ?? applyMetroHost(process.env.EXPO_PUBLIC_API_URL ?? ''),
    stubUrl: query.get('stub') ?? applyMetroHost(process.env.EXPO_PUBLIC_STUB_URL ?? ''),
    fontScale: Number(query.get('fontScale') ?? 1),
    hasMenu: !query.has('api'),
  };
}
