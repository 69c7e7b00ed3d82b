import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { exportApp } from '@/dev/stack/exportApp';
import { devDirectory } from '@/dev/stack/paths';
import { findFreePort, waitForServer } from '@/dev/stack/ports';
import { runStorageAction, SetupError } from '@/dev/stack/prerequisites';
import { ProcessGroup } from '@/dev/stack/ProcessGroup';
import { createServerEnvironment } from '@/dev/stack/serverEnvironment';

import { browserOptions } from './browserOptions';

/**
 * Exports the dev entry for the browser and serves it at E2E_APP_URL, unless that variable already
 * names a running Metro. Returns the teardown.
 */
export default async function serveApp(): Promise<() => Promise<void>> {
  if (!browserOptions.executablePath) {
    throw new SetupError('Install Chromium, or set CHROMIUM_PATH to its executable.');
  }
  runStorageAction('check', createServerEnvironment());
  if (process.env.E2E_APP_URL) {
    return async () => undefined;
  }

  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pennant-web-'));
  exportApp(devDirectory, outputDirectory, ['--platform=web']);
  const port = await findFreePort();
  const processes = new ProcessGroup(process.env, () => undefined);
  processes.startService('app', [
    'http.server',
    String(port),
    '--bind=127.0.0.1',
    `--directory=${outputDirectory}`,
  ]);
  process.env.E2E_APP_URL = `http://127.0.0.1:${port}`;
  await waitForServer(process.env.E2E_APP_URL, processes.failureSignal);

  return async () => {
    await processes.stop();
    rmSync(outputDirectory, { recursive: true });
  };
}
