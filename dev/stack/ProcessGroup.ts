import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { pythonPath, rootDirectory, serverDirectory } from './paths';

const STOP_TIMEOUT_MS = 2000;
const RETAINED_LINE_COUNT = 30;

/** Python processes that share one environment and stop together. */
export class ProcessGroup {
  private isStopping = false;
  private readonly children = new Set<ChildProcess>();
  private readonly failureController = new AbortController();
  /** Aborts, with an error that holds the last output, when a service exits. */
  readonly failureSignal = this.failureController.signal;

  constructor(
    private readonly environment: NodeJS.ProcessEnv,
    private readonly writeLog: (line: string) => void,
  ) {}

  /** Runs `python -m <moduleArguments>` to its end, and rejects with its output if it fails. */
  async runModule(name: string, moduleArguments: string[]): Promise<void> {
    if (this.isStopping) {
      throw new Error(`${name} cannot start after stop()`);
    }
    const child = spawn(pythonPath, ['-m', 'dev.stack.run_module', ...moduleArguments], {
      cwd: serverDirectory,
      env: { ...this.environment, PYTHONPATH: rootDirectory },
    });
    const lines: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', (line) => {
        lines.push(line);
        lines.splice(0, lines.length - RETAINED_LINE_COUNT);
        if (!this.isStopping) {
          this.writeLog(`[${name}] ${line}`);
        }
      });
    }
    this.children.add(child);
    const [exitCode, signal] = await once(child, 'close');
    this.children.delete(child);
    if (exitCode !== 0) {
      throw new Error(`${name} exited with ${exitCode ?? signal}:\n${lines.join('\n')}`);
    }
  }

  startService(name: string, moduleArguments: string[]): void {
    this.runModule(name, moduleArguments).then(
      () => this.failureController.abort(new Error(`${name} exited with 0`)),
      (error: unknown) => this.failureController.abort(error),
    );
  }

  async stop(): Promise<void> {
    this.isStopping = true;
    await Promise.all([...this.children].map(stopProcess));
  }
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) {
    return;
  }
  const timer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(timer);
}
