import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { pythonPath, rootDirectory, serverDirectory } from '../stack/paths';
import { createServerEnvironment } from '../stack/serverEnvironment';

function generateSchema(): string {
  return execFileSync(pythonPath, ['manage.py', 'spectacular', '--validate', '--fail-on-warn'], {
    cwd: serverDirectory,
    env: createServerEnvironment(),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { check: { type: 'boolean' } } });
  const schema = generateSchema();
  const contentByPath = {
    'server/openapi.yaml': schema,
    'lib/api/generated.d.ts': COMMENT_HEADER + astToString(await openapiTS(schema)),
  };

  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(rootDirectory, relativePath);
    if (!values.check) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${relativePath} is stale: run "npm run generate:api".`);
      process.exitCode = 1;
    }
  }
}

void main();
