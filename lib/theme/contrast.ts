import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import labPlugin from 'colord/plugins/lab';
import mixPlugin from 'colord/plugins/mix';

import { NEAR_BLACK, WHITE } from '@/constants/tokens';

extend([a11yPlugin, labPlugin, mixPlugin]);

export const TEXT_CONTRAST = 4.5;
export const SHAPE_CONTRAST = 3;

const LIGHTNESS_STEP = 0.01;
const MIN_DISTINCT_DELTA = 0.25;

export function getContrast(foreground: string, background: string): number {
  return colord(foreground).contrast(background);
}

export function getReadableTextColor(fill: string): string {
  return getContrast(WHITE, fill) >= getContrast(NEAR_BLACK, fill) ? WHITE : NEAR_BLACK;
}

/** Shifts the lightness of `color` only until it reaches `minContrast` on every background. */
export function ensureContrast(
  color: string,
  backgrounds: [string, ...string[]],
  minContrast: number,
): string {
  const direction = getReadableTextColor(backgrounds[0]) === WHITE ? 1 : -1;
  let candidate = color;
  for (let shift = 0; shift <= 1; shift += LIGHTNESS_STEP) {
    const shifted = colord(color).lighten(shift * direction);
    candidate = shifted.toHex();
    if (backgrounds.every((background) => getContrast(candidate, background) >= minContrast)) break;
  }
  return candidate;
}

export function mixColors(base: string, overlay: string, overlayRatio: number): string {
  return colord(base).mix(overlay, overlayRatio).toHex();
}

export function applyOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

export function areColorsSimilar(first: string, second: string): boolean {
  return colord(first).delta(second) < MIN_DISTINCT_DELTA;
}
