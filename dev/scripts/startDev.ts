import { type ChildProcess, spawn } from 'node:child_process';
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
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

interface Ports {
  apiPort: number;
  stubPort: number;
  appPort: number;
}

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

function startExpo({ apiPort, stubPort, appPort }: Ports): ChildProcess {
  return spawn(expoPath, ['start', devDirectory, `--port=${appPort}`], {
    stdio: 'inherit',
    env: {
      ...expoEnvironment,
      EXPO_PUBLIC_API_URL: `http://localhost:${apiPort}`,
      EXPO_PUBLIC_STUB_URL: `http://localhost:${stubPort}`,
    },
  });
}

function printAddresses(checkpoint: Checkpoint, { apiPort, stubPort, appPort }: Ports): void {
  console.log(`
Pennant is replaying "${checkpoint}". Ctrl-C stops everything.
  App    http://localhost:${appPort} (on a phone, open Expo's address below)
  API    http://localhost:${apiPort}/api/v1/tournament
  Stubs  http://localhost:${stubPort}/source/matches
`);
}

async function main(): Promise<void> {
  const checkpoint = readCheckpoint();
  const ports: Ports = {
    apiPort: await readFreePort('API_PORT', 8000),
    stubPort: await readFreePort('STUB_PORT', 8001),
    appPort: await readFreePort('APP_PORT', 8081),
  };
  const stack = new Stack({
    ...ports,
    checkpoint,
    databaseUrl: getDatabaseUrl(),
    bindAddress: BIND_ADDRESS,
    writeLog: console.log,
  });
  let expo: ChildProcess | undefined;

  async function runUntilExit(): Promise<void> {
    await stack.start();
    await stack.control.resumeClock();
    printAddresses(checkpoint, ports);
    expo = startExpo(ports);
    // The schedule's first pass is 30 s away. A failure is already in the log, and is retried then.
    stack.runJobs('fetch_images').catch(() => undefined);
    const [exitCode] = await once(expo, 'exit', { signal: stack.failureSignal });
    process.exitCode = exitCode;
  }

  try {
    await Promise.race([...STOP_SIGNALS.map((signal) => once(process, signal)), runUntilExit()]);
  } finally {
    await Promise.all([expo && stopProcess(expo), stack.stop()]);
  }
}

main().catch(reportError);
