import type { Page } from '@playwright/test';

import type { Stack } from '@/dev/stack/Stack';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export interface AppOptions {
  /** The followed nation. Without it, the app starts as a fresh install. */
  teamId?: number;
  /** Stored settings; absent fields take their defaults. */
  settings?: Record<string, unknown>;
  /** Other stored values, by storage key. */
  storage?: Record<string, unknown>;
}

export async function navigateToApp(
  page: Page,
  stack: Stack,
  { teamId, settings, storage }: AppOptions,
): Promise<void> {
  const valueByKey = {
    'pennant.follow': teamId && { teamId, history: [], followedAt: new Date().toISOString() },
    'pennant.settings': settings,
    ...storage,
  };
  // The script runs on every load; the check keeps what the app has stored since.
  await page.addInitScript((entries) => {
    for (const [key, value] of entries) {
      if (value !== undefined && localStorage.getItem(key) === null) {
        localStorage.setItem(key, JSON.stringify({ version: 1, value }));
      }
    }
  }, Object.entries(valueByKey));

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });

  const parameters = new URLSearchParams({
    api: stack.apiUrl,
    stub: stack.stubUrl,
    fontScale: process.env.FONT_SCALE ?? '1',
  });
  await page.goto(`${process.env.E2E_APP_URL}/?${parameters}`);
}

/** Refuses the live WebSocket, so that the app depends on polling. Call it before opening. */
export async function blockLiveSocket(page: Page): Promise<void> {
  await page.routeWebSocket('**/api/v1/live', (socket) => socket.close());
}
