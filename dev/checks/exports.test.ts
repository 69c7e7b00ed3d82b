import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import { exportPhoneApp } from '../stack/exportPhoneApp';

for (const platform of ['ios', 'android'] as const) {
  void test(`the ${platform} export contains no module from dev/, tests/ or e2e/`, (context) => {
    const outputDirectory = mkdtempSync(path.join(tmpdir(), 'pennant-export-'));
    context.after(() => rmSync(outputDirectory, { recursive: true }));

    const { bundlePath } = exportPhoneApp(platform, outputDirectory);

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
