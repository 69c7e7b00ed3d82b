import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { type Checkpoint, CHECKPOINTS, DEFAULT_CHECKPOINT } from '../stack/checkpoints';
import { expoEnvironment } from '../stack/exportApp';
import { devDirectory, expoPath } from '../stack/paths';
import { probePort } from '../stack/ports';
import { reportError, SetupError } from '../stack/prerequisites';
import { stopProcess } from '../stack/ProcessGroup';
import { getDatabaseUrl } from '../stack/serverEnvironment';
import { Stack } from '../stack/Stack';

// A phone on the same network must reach the API and the relay stub.
const BIND_ADDRESS = '0.0.0.0';

function readCheckpoint(): Checkpoint {
  const { values } = parseArgs({
    options: { checkpoint: { type: 'string', default: DEFAULT_CHECKPOINT } },
  });
  const checkpoint = CHECKPOINTS.find((id) => id === values.checkpoint);
  if (!checkpoint) {
    throw new SetupError(
      `--checkpoint must be one of ${CHECKPOINTS.join(', ')}; got "${values.checkpoint}".`,
    );
  }
  return checkpoint;
}

async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = process.env[variableName] ?? defaultPort;
  try {
    return await probePort(Number(value));
  } catch (error) {
    throw new SetupError(
      `Port ${value} is not available: stop its process, or set ${variableName} to a free port.`,
      { cause: error },
    );
  }
}

async function main(): Promise<void> {
  const checkpoint = readCheckpoint();
  const apiPort = await readFreePort('API_PORT', 8000);
  const stubPort = await readFreePort('STUB_PORT', 8001);
  const appPort = await readFreePort('APP_PORT', 8081);
  const stack = new Stack({
    checkpoint,
    databaseUrl: getDatabaseUrl(),
    bindAddress: BIND_ADDRESS,
    apiPort,
    stubPort,
    stubArguments: [],
    writeLog: console.log,
  });
  const interruption = Promise.race(
    ['SIGINT', 'SIGTERM', 'SIGHUP'].map((signal) => once(process, signal)),
  );

  try {
    const hasStarted = await Promise.race([
      stack.start().then(() => true),
      interruption.then(() => false),
    ]);
    if (!hasStarted) {
      return;
    }
    console.log(`
Pennant is replaying "${checkpoint}". Ctrl-C stops everything.
  App    http://localhost:${appPort} (on a phone, open Expo's address below)
  API    http://localhost:${apiPort}/api/v1/tournament
  Stubs  http://localhost:${stubPort}/source/matches
`);
    const expo = spawn(expoPath, ['start', devDirectory, `--port=${appPort}`], {
      stdio: 'inherit',
      env: {
        ...expoEnvironment,
        EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
        EXPO_PUBLIC_STUB_URL: `http://localhost:${stubPort}`,
      },
    });
    // The schedule's first pass is 30 s away. A failure is already in the log, and is retried then.
    stack.runJobs('fetch_images').catch(() => undefined);

    await Promise.race([
      interruption,
      once(expo, 'exit').then(([exitCode]) => (process.exitCode = exitCode)),
      once(stack.failureSignal, 'abort').then(() => {
        console.error(String(stack.failureSignal.reason).split('\n')[0]);
        process.exitCode = 1;
      }),
    ]);
    await stopProcess(expo);
  } finally {
    await stack.stop();
  }
}

main().catch(reportError);
