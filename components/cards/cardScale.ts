import { PixelRatio } from 'react-native';

import { CARD_IMAGE_SIZE } from '@/constants/cards';

/** Cards are designed on a grid of 360 × 450 units. */
const GRID_WIDTH = 360;

/**
 * Points per grid unit. A card is laid out with one screen pixel per exported pixel, because
 * Android captures a view at its own resolution and would blur a smaller one by enlarging it.
 */
export const CARD_UNIT = CARD_IMAGE_SIZE.width / PixelRatio.get() / GRID_WIDTH;
export const CARD_WIDTH = GRID_WIDTH * CARD_UNIT;
export const CARD_HEIGHT = (CARD_WIDTH * CARD_IMAGE_SIZE.height) / CARD_IMAGE_SIZE.width;
export const CARD_MARGIN = 14 * CARD_UNIT;
export const CARD_CONTENT_WIDTH = CARD_WIDTH - 2 * CARD_MARGIN;
