import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { pythonPath, rootDirectory } from './paths';

/** An error whose one-line message tells the developer what to do. */
export class SetupError extends Error {}

export function reportError(error: unknown): void {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}

export function runStorageAction(
  action: 'check' | 'reset' | 'drop',
  environment: NodeJS.ProcessEnv,
): void {
  if (!existsSync(pythonPath)) {
    throw new SetupError('Install the server\'s packages first: "poetry -C server install".');
  }
  const result = spawnSync(pythonPath, ['-m', 'dev.stack.storage', action], {
    cwd: rootDirectory,
    env: environment,
    encoding: 'utf8',
  });
  if (result.stderr.includes('ModuleNotFoundError')) {
    throw new SetupError('The server\'s packages are incomplete: run "poetry -C server install".');
  }
  if (result.status !== 0) {
    throw new SetupError(result.stderr.trim());
  }
}
