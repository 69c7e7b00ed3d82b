import path from 'node:path';

import { chromium } from '@playwright/test';

import { BRAND_AMBER, MARK_PATH, NEAR_BLACK, WHITE } from '@/constants/tokens';
import { rootDirectory } from '@/dev/stack/paths';
import { browserOptions } from '@/e2e/support/browserOptions';

const BACKDROP = `
  <rect width="100" height="100" fill="${NEAR_BLACK}"/>
  <path d="M62 0H100V100H30Z" fill="#0B1A28"/>
  <path d="M84 0H100V100H52Z" fill="#122431"/>`;

// Android masks an adaptive icon to the middle 61%, so the mark is smaller there.
const ICONS = [
  { name: 'icon', size: 1024, markScale: 0.62, color: BRAND_AMBER, backdrop: BACKDROP },
  { name: 'adaptive-icon', size: 1024, markScale: 0.42, color: BRAND_AMBER, backdrop: '' },
  { name: 'monochrome-icon', size: 1024, markScale: 0.42, color: WHITE, backdrop: '' },
  { name: 'splash-icon', size: 1024, markScale: 0.6, color: BRAND_AMBER, backdrop: '' },
  { name: 'notification-icon', size: 96, markScale: 0.86, color: WHITE, backdrop: '' },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(browserOptions);
  for (const { name, size, markScale, color, backdrop } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    // A downward triangle looks centred when it is slightly below the middle.
    const transform = `translate(50 50) scale(${markScale}) translate(-50 -45)`;
    await page.setContent(`
      <body style="margin: 0">
        <svg viewBox="0 0 100 100" style="display: block">
          ${backdrop}<path d="${MARK_PATH}" fill="${color}" transform="${transform}"/>
        </svg>
      </body>`);
    const outputPath = path.join(rootDirectory, 'assets', `${name}.png`);
    await page.screenshot({ path: outputPath, omitBackground: backdrop === '' });
  }
  await browser.close();
}

void main();
