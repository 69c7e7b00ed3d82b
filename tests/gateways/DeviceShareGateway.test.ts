import { shareAsync } from 'expo-sharing';
import { isAvailableAsync, requestReview } from 'expo-store-review';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { DeviceShareGateway } from '@/gateways/share/DeviceShareGateway';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-store-review', () => ({ isAvailableAsync: jest.fn(), requestReview: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('requests 1080 × 1350 pixels in the unit of the platform', async () => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
  const cardView = {};

  await new DeviceShareGateway().captureCard(cardView);

  const expectedSize = Platform.select({
    ios: { width: 360, height: 450 },
    android: { width: 1080, height: 1350 },
  });
  expect(captureRef).toHaveBeenCalledWith(cardView, expect.objectContaining(expectedSize));
});

it('opens the share sheet with the PNG type for both platforms', async () => {
  await new DeviceShareGateway().shareImage('file:///cache/card.png');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/card.png', {
    mimeType: 'image/png',
    UTI: 'public.png',
  });
});

it('rejects when the share sheet cannot open', async () => {
  const error = new Error('Another share request is being processed');
  shareAsync.mockRejectedValueOnce(error);

  await expect(new DeviceShareGateway().shareImage('file:///cache/card.png')).rejects.toBe(error);
});

it.each([
  [true, 1],
  [false, 0],
])('requests a review only if the store offers it: %s', async (isAvailable, expectedCount) => {
  isAvailableAsync.mockResolvedValue(isAvailable);

  await new DeviceShareGateway().requestRating();

  expect(requestReview).toHaveBeenCalledTimes(expectedCount);
});
