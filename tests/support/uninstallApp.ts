import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

/** Removes the app and its storage. The fake calendar and store account stay, as on a phone. */
export async function uninstallApp() {
  screen.unmount();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => !key.startsWith('dev.')));
}
