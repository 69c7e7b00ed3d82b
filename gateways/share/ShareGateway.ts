import type { View } from 'react-native';

export interface ShareGateway {
  /** Renders `cardView` to a PNG of `CARD_IMAGE_SIZE` and returns its URI. */
  captureCard(cardView: View): Promise<string>;
  /** Opens the share sheet. Resolves when it closes; neither platform reports a cancellation. */
  shareImage(imageUri: string): Promise<void>;
  /** Asks the store to show its rating prompt. The store decides whether it appears. */
  requestRating(): Promise<void>;
}
