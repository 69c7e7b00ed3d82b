import path from 'node:path';

import type { Page } from '@playwright/test';

import { rootDirectory } from '@/dev/stack/paths';

// Covers the app's longest transition and the fade-in of images.
const SETTLE_DELAY_MS = 600;

function getOutputDirectory(): string {
  const screenWidth = process.env.SCREEN_WIDTH;
  const fontScale = process.env.FONT_SCALE;
  const variant = [screenWidth && `${screenWidth}pt`, fontScale && `${fontScale}x`];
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
