import { shareAsync } from 'expo-sharing';
import { isAvailableAsync, requestReview } from 'expo-store-review';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CARD_IMAGE_SIZE } from '@/constants/cards';

import type { ShareGateway } from './ShareGateway';

export class DeviceShareGateway implements ShareGateway {
  captureCard(cardView: View): Promise<string> {
    // view-shot reads width and height as points on iOS and as pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(cardView, {
      format: 'png',
      result: 'tmpfile',
      width: CARD_IMAGE_SIZE.width / pixelsPerUnit,
      height: CARD_IMAGE_SIZE.height / pixelsPerUnit,
    });
  }

  shareImage(imageUri: string): Promise<void> {
    return shareAsync(imageUri, { mimeType: 'image/png', UTI: 'public.png' });
  }

  async requestRating(): Promise<void> {
    if (await isAvailableAsync()) await requestReview();
  }
}
