import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { test } from 'node:test';

import { rootDirectory } from '../stack/paths';
import { findFreePort } from '../stack/ports';
import { getDatabaseUrl } from '../stack/serverEnvironment';

function createDatabaseUrl(name: string): string {
  return Object.assign(new URL(getDatabaseUrl()), { pathname: name }).href;
}

function assertLauncherFails(
  expectedLine: RegExp,
  environment: Record<string, string>,
  launcherArguments: string[] = [],
): void {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import=tsx', 'dev/scripts/startDev.ts', ...launcherArguments],
    {
      cwd: rootDirectory,
      env: {
        ...process.env,
        API_PORT: '0',
        STUB_PORT: '0',
        APP_PORT: '0',
        DATABASE_URL: createDatabaseUrl('pennant_launcher_test'),
        ...environment,
      },
      encoding: 'utf8',
      timeout: 60_000,
    },
  );
  assert.equal(status, 1);
  assert.match(stderr, expectedLine);
  assert.equal(stderr.trim().split('\n').length, 1);
}

void test('the launcher lists the checkpoints when given an unknown one', () => {
  assertLauncherFails(/must be one of before-opening, .* got "final"/, {}, ['--checkpoint=final']);
});

void test('the launcher names DATABASE_URL when PostgreSQL is unreachable', async () => {
  assertLauncherFails(/^Start PostgreSQL, or set DATABASE_URL/, {
    DATABASE_URL: `postgres://127.0.0.1:${await findFreePort()}/pennant_dev`,
  });
});

void test('the launcher names REDIS_URL when Redis is unreachable', async () => {
  assertLauncherFails(/^Start Redis, or set REDIS_URL/, {
    REDIS_URL: `redis://127.0.0.1:${await findFreePort()}`,
  });
});

void test('the launcher refuses to reset a database without a _dev or _test suffix', () => {
  assertLauncherFails(/ends in _dev or _test.* got 'pennant_launcher_check'/, {
    DATABASE_URL: createDatabaseUrl('pennant_launcher_check'),
  });
});

void test('the launcher names the variable of a port that is in use', async (context) => {
  const server = createServer().listen(0, '127.0.0.1');
  context.after(() => server.close());
  await once(server, 'listening');

  assertLauncherFails(/is not available: .* set API_PORT/, {
    API_PORT: String((server.address() as AddressInfo).port),
  });
});
