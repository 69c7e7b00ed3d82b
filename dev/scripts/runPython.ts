// Runs the server's Python in server/ with the development database and Redis addresses.
import { spawnSync } from 'node:child_process';

import { pythonPath, rootDirectory, serverDirectory } from '../stack/paths';
import { reportError, runStorageAction } from '../stack/prerequisites';
import { createServerEnvironment } from '../stack/serverEnvironment';

async function main(): Promise<void> {
  const environment = createServerEnvironment();
  runStorageAction('check', environment);
  const result = spawnSync(pythonPath, process.argv.slice(2), {
    cwd: serverDirectory,
    env: { ...environment, PYTHONPATH: rootDirectory },
    stdio: 'inherit',
  });
  process.exitCode = result.status ?? 1;
}

main().catch(reportError);
