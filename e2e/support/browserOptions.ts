import { existsSync } from 'node:fs';
import path from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const PHONE_ASPECT_RATIO = 844 / 390;

function findChromium(): string | undefined {
  const directories: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) =>
      directories.map((directory) => path.join(directory, name)),
    ).find((candidate) => existsSync(candidate))
  );
}

export const browserOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic'],
} satisfies LaunchOptions;

const screenWidth = Number(process.env.SCREEN_WIDTH ?? 390);

export const phoneOptions = {
  viewport: { width: screenWidth, height: Math.round(screenWidth * PHONE_ASPECT_RATIO) },
  isMobile: true,
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/London',
} satisfies BrowserContextOptions;
