import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const READY_TIMEOUT_MS = 120_000;
const READY_CHECK_INTERVAL_MS = 100;

/** Binds and releases `port`, and rejects if it is in use. Port 0 selects a free one. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** Resolves once `url` gives any response. */
export async function waitForServer(url: string, abortSignal: AbortSignal): Promise<void> {
  const signal = AbortSignal.any([abortSignal, AbortSignal.timeout(READY_TIMEOUT_MS)]);
  const deadline = Date.now() + READY_TIMEOUT_MS;
  for (;;) {
    try {
      await (await fetch(url, { signal })).arrayBuffer();
      return;
    } catch (error) {
      abortSignal.throwIfAborted();
      if (Date.now() >= deadline) {
        throw new Error(`${url} gave no response in ${READY_TIMEOUT_MS} ms`, { cause: error });
      }
      await sleep(READY_CHECK_INTERVAL_MS);
    }
  }
}
