import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { expoEnvironment } from '../stack/exportApp';
import { exportPhoneApp } from '../stack/exportPhoneApp';
import { expoPath, rootDirectory } from '../stack/paths';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pennant-export-'));

after(() => rmSync(outputDirectory, { recursive: true }));

for (const platform of ['ios', 'android'] as const) {
  void test(`the ${platform} export contains no module from dev/, tests/ or e2e/`, () => {
    const { bundlePath } = exportPhoneApp(platform, path.join(outputDirectory, platform));

    const { sources }: { sources: string[] } = JSON.parse(
      readFileSync(`${bundlePath}.map`, 'utf8'),
    );
    assert.ok(sources.includes('/index.ts'), 'source paths must be relative to the project root');
    assert.deepEqual(
      sources.filter((source) => /^\/(dev|tests|e2e)\//.test(source)),
      [],
    );
  });
}

void test('the export refuses an API address that is not HTTPS', () => {
  const { status, stderr } = spawnSync(expoPath, ['export', `--output-dir=${outputDirectory}`], {
    cwd: rootDirectory,
    env: { ...expoEnvironment, EXPO_PUBLIC_API_URL: 'http://api.pennant.example' },
    encoding: 'utf8',
  });

  assert.notEqual(status, 0);
  assert.match(stderr, /EXPO_PUBLIC_API_URL must be an https URL/);
});
