import { createContext, use } from 'react';
import { View } from 'react-native';

/** The height of the home indicator's area that neither the tab bar nor the live bar occupies. */
export const BottomInsetContext = createContext(0);

/** Ends a stack screen's content, which can then scroll under the home indicator and clear of it. */
export function BottomInset() {
  return <View testID="bottom-inset" style={{ height: use(BottomInsetContext) }} />;
}
