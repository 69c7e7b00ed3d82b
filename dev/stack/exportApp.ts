import { execFileSync } from 'node:child_process';

import { expoPath } from './paths';

export const expoEnvironment = {
  ...process.env,
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_PUBLIC_API_URL: 'https://api.pennant.example',
} satisfies NodeJS.ProcessEnv;

/** Runs a production `expo export` of the Expo project in `projectDirectory`. */
export function exportApp(
  projectDirectory: string,
  outputDirectory: string,
  exportArguments: string[],
): void {
  execFileSync(expoPath, ['export', `--output-dir=${outputDirectory}`, ...exportArguments], {
    cwd: projectDirectory,
    env: expoEnvironment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
