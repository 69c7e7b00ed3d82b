import { randomBytes } from 'node:crypto';

import type { Checkpoint } from './checkpoints';
import { findFreePort } from './ports';
import { getDatabaseUrl } from './serverEnvironment';
import { Stack } from './Stack';

// Storing all 48 squads' portraits would dominate the start-up time.
// Bosnia and Herzegovina, Brazil, Scotland, Spain, Argentina, England.
const PORTRAIT_TEAM_IDS = [6, 9, 12, 29, 37, 45];

/** Starts a stack on loopback with its own database and free ports. */
export async function startTestStack(
  checkpoint: Checkpoint,
  writeLog: (line: string) => void,
): Promise<Stack> {
  const databaseUrl = new URL(getDatabaseUrl());
  databaseUrl.pathname = `pennant_${randomBytes(4).toString('hex')}_test`;
  const stack = new Stack({
    checkpoint,
    databaseUrl: databaseUrl.href,
    bindAddress: '127.0.0.1',
    apiPort: await findFreePort(),
    stubPort: await findFreePort(),
    portraitTeamIds: PORTRAIT_TEAM_IDS,
    writeLog,
  });
  try {
    await stack.start();
  } catch (error) {
    await stopTestStack(stack);
    throw error;
  }
  return stack;
}

export async function stopTestStack(stack: Stack): Promise<void> {
  await stack.stop();
  stack.dropDatabase();
}
