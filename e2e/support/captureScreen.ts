import path from 'node:path';

import type { Page } from '@playwright/test';

import { rootDirectory } from '@/dev/stack/paths';

// Covers the app's longest transition and the fade-in of images.
const SETTLE_DELAY_MS = 600;

function getOutputDirectory(): string {
  const { SCREEN_WIDTH, FONT_SCALE } = process.env;
  const variant = [SCREEN_WIDTH && `${SCREEN_WIDTH}pt`, FONT_SCALE && `${FONT_SCALE}x`];
  return path.join(rootDirectory, 'screenshots', variant.filter(Boolean).join('-'));
}

/** Writes `<name>-light.png` and `<name>-dark.png`. The stored theme must be SYSTEM, the default. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.screenshot({ path: path.join(getOutputDirectory(), `${name}-${colorScheme}.png`) });
  }
}
