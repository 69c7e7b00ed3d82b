import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Checkpoint } from './checkpoints';
import { waitForServer } from './ports';
import { runStorageAction } from './prerequisites';
import { ProcessGroup } from './ProcessGroup';
import { createServerEnvironment } from './serverEnvironment';
import { StubControl } from './StubControl';

const OUTLETS = ['Touchline Times', 'The Far Post', 'Matchday Wire', 'Floodlight Sport'];

export interface StackOptions {
  checkpoint: Checkpoint;
  databaseUrl: string;
  bindAddress: string;
  apiPort: number;
  stubPort: number;
  /** Default: every team. */
  portraitTeamIds?: number[];
  writeLog: (line: string) => void;
}

type ManagementCommand = 'poll_source' | 'send_alerts' | 'fetch_news' | 'fetch_images';

/** The real server (API, Celery worker and beat) and the stubs, on a freshly reset database. */
export class Stack {
  readonly apiUrl: string;
  readonly stubUrl: string;
  readonly control: StubControl;
  readonly failureSignal: AbortSignal;

  private readonly stateDirectory = mkdtempSync(path.join(tmpdir(), 'pennant-'));
  private readonly environment: NodeJS.ProcessEnv;
  private readonly processes: ProcessGroup;

  constructor(private readonly options: StackOptions) {
    this.apiUrl = `http://127.0.0.1:${options.apiPort}`;
    this.stubUrl = `http://127.0.0.1:${options.stubPort}`;
    this.control = new StubControl(this.stubUrl);
    this.environment = {
      ...createServerEnvironment(),
      DATABASE_URL: options.databaseUrl,
      ALLOWED_HOSTS: '*',
      MEDIA_ROOT: path.join(this.stateDirectory, 'media'),
      MATCH_SOURCE_URL: `${this.stubUrl}/source`,
      PUSH_RELAY_URL: `${this.stubUrl}/relay`,
      NEWS_FEEDS: OUTLETS.map((outlet) => `${outlet}=${this.getFeedUrl(outlet)}`).join(','),
      IMAGE_ALLOWED_PRIVATE_HOSTS: '127.0.0.1',
    };
    this.processes = new ProcessGroup(this.environment, options.writeLog);
    this.failureSignal = this.processes.failureSignal;
  }

  /** Resolves when the API serves the checkpoint's results and news. The replay is paused. */
  async start(): Promise<void> {
    runStorageAction('reset', this.environment);
    this.startStubs();
    await waitForServer(this.stubUrl, this.failureSignal);
    await this.runModuleCommands(['migrate', 'load_tournament', 'poll_source', 'fetch_news']);
    this.startServer();
    await waitForServer(`${this.apiUrl}/api/v1/live`, this.failureSignal);
  }

  /** Runs one pass of each job now, whatever its schedule. */
  runJobs(...commands: ManagementCommand[]): Promise<void> {
    return this.runModuleCommands(commands);
  }

  async stop(): Promise<void> {
    await this.processes.stop();
    rmSync(this.stateDirectory, { recursive: true, force: true });
  }

  dropDatabase(): void {
    runStorageAction('drop', this.environment);
  }

  private getFeedUrl(outlet: string): string {
    return `${this.stubUrl}/feeds/${outlet.toLowerCase().replaceAll(' ', '-')}.xml`;
  }

  private runModuleCommands(commands: string[]): Promise<void> {
    return this.processes.runModule('manage', ['dev.stack.commands', ...commands]);
  }

  private startStubs(): void {
    const { bindAddress, checkpoint, portraitTeamIds, stubPort } = this.options;
    this.processes.startService('stubs', [
      'dev.stubs',
      `--host=${bindAddress}`,
      `--port=${stubPort}`,
      `--checkpoint=${checkpoint}`,
      '--paused',
      ...(portraitTeamIds ? ['--portrait-team-ids', ...portraitTeamIds.map(String)] : []),
    ]);
  }

  private startServer(): void {
    this.processes.startService('api', [
      'uvicorn',
      'dev.stack.asgi:application',
      `--host=${this.options.bindAddress}`,
      `--port=${this.options.apiPort}`,
      '--ws-per-message-deflate=false',
      '--ws-max-size=1024',
      '--timeout-graceful-shutdown=1',
      '--no-access-log',
      '--log-level=warning',
    ]);
    const celeryArguments = ['celery', '--app=config', '--quiet'];
    this.processes.startService('worker', [
      ...celeryArguments,
      'worker',
      '--queues=poll,alerts,news',
      '--pool=threads',
      '--concurrency=6',
      '--without-gossip',
      '--without-mingle',
      '--without-heartbeat',
    ]);
    this.processes.startService('beat', [
      ...celeryArguments,
      'beat',
      `--schedule=${path.join(this.stateDirectory, 'schedule')}`,
    ]);
  }
}
