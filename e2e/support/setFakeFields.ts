import type { Page } from '@playwright/test';

/** Sets public fields on one of the dev entry's fake gateways, until the page reloads. */
export async function setFakeFields(page: Page, gateway: string, fields: object): Promise<void> {
  await page.evaluate(
    ([name, values]) =>
      void Object.assign(Reflect.get(globalThis, 'pennantGateways')[name], values),
    [gateway, fields] as const,
  );
}
