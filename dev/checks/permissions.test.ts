import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { expoEnvironment } from '../stack/exportApp';
import { expoPath, rootDirectory } from '../stack/paths';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'pennant-prebuild-'));

function findInGeneratedFile(relativePath: string, pattern: RegExp): string[] {
  const content = readFileSync(path.join(projectDirectory, relativePath), 'utf8');
  return [...content.matchAll(pattern)].map(([, capture]) => String(capture)).sort();
}

// Prebuild rewrites package.json and adds the native projects, so it runs on a copy.
before(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets']) {
    cpSync(path.join(rootDirectory, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(rootDirectory, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  execFileSync(expoPath, ['prebuild', '--no-install'], {
    cwd: projectDirectory,
    env: { ...expoEnvironment, CI: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
});

after(() => rmSync(projectDirectory, { recursive: true }));

void test('the Android manifest requests only the permissions that the app uses', () => {
  const permissions = findInGeneratedFile(
    'android/app/src/main/AndroidManifest.xml',
    /<uses-permission android:name="([^"]+)"(?![^>]*tools:node="remove")/g,
  );

  assert.deepEqual(permissions, [
    'android.permission.INTERNET',
    'android.permission.READ_CALENDAR',
    'android.permission.VIBRATE',
    'android.permission.WRITE_CALENDAR',
    'com.google.android.gms.permission.AD_ID',
  ]);
});

void test('Info.plist describes only calendar access and tracking', () => {
  const keys = findInGeneratedFile('ios/Pennant/Info.plist', /<key>(\w+UsageDescription)<\/key>/g);

  assert.deepEqual(keys, [
    'NSCalendarsFullAccessUsageDescription',
    'NSCalendarsUsageDescription',
    'NSUserTrackingUsageDescription',
  ]);
});

void test('the iOS entitlements hold only push notifications', () => {
  const keys = findInGeneratedFile('ios/Pennant/Pennant.entitlements', /<key>(.+)<\/key>/g);

  assert.deepEqual(keys, ['aps-environment']);
});
