/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from the pattern. */
import { test as base } from '@playwright/test';

import { type Checkpoint, DEFAULT_CHECKPOINT } from '@/dev/stack/checkpoints';
import type { Stack } from '@/dev/stack/Stack';
import { startTestStack, stopTestStack } from '@/dev/stack/startTestStack';

import { captureScreen } from './captureScreen';
import { type AppOptions, navigateToApp } from './navigateToApp';

export { expect } from '@playwright/test';

const STACK_TIMEOUT_MS = 240_000;

interface TestFixtures {
  checkpoint: Checkpoint;
  stack: Stack;
  openApp: (options?: AppOptions) => Promise<void>;
  captureScreen: (name: string) => Promise<void>;
}

interface WorkerFixtures {
  stacksByCheckpoint: Map<Checkpoint, Stack>;
  serverLog: string[];
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  checkpoint: [DEFAULT_CHECKPOINT, { option: true }],

  serverLog: [({}, provide) => provide([]), { scope: 'worker' }],

  stacksByCheckpoint: [
    async ({}, provide) => {
      const stacks = new Map<Checkpoint, Stack>();
      await provide(stacks);
      await Promise.all([...stacks.values()].map(stopTestStack));
    },
    { scope: 'worker', timeout: STACK_TIMEOUT_MS },
  ],

  // Tests share a checkpoint's stack until one of them changes it through `stack.control`.
  stack: [
    async ({ checkpoint, stacksByCheckpoint, serverLog }, provide, testInfo) => {
      serverLog.length = 0;
      let stack = stacksByCheckpoint.get(checkpoint);
      if (!stack) {
        stack = await startTestStack(checkpoint, (line) => serverLog.push(line));
        stacksByCheckpoint.set(checkpoint, stack);
        if (testInfo.project.name === 'screenshots') {
          await stack.runJobs('fetch_images');
        }
      }
      await provide(stack);
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('server log', { body: serverLog.join('\n') });
      }
      if (stack.control.hasChangedState) {
        stacksByCheckpoint.delete(checkpoint);
        await stopTestStack(stack);
      }
    },
    { timeout: STACK_TIMEOUT_MS },
  ],

  openApp: async ({ stack, page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide((options = {}) => navigateToApp(page, stack, options));
    base.expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },

  captureScreen: ({ page }, provide) => provide((name) => captureScreen(page, name)),
});
