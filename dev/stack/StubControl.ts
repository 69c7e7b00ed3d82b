import type { MatchEvent, MatchStatus } from '@/lib/api/types';

export type SourceEvent = Pick<MatchEvent, 'id' | 'matchId' | 'minute' | 'teamId' | 'playerName'>;

export interface RelayedMessage {
  token: string;
  title: string;
  body: string;
  collapseId: string;
  data: { eventId: string; matchId: string; type: string };
}

/** Client of the stub server's /control endpoints. */
export class StubControl {
  hasChangedState = false;

  constructor(private readonly stubUrl: string) {}

  /** Defaults: the home team, and its last starter. */
  appendGoal(goal: { matchId: number; teamId?: number; playerId?: number }): Promise<SourceEvent> {
    return this.sendRequest('goal', goal);
  }

  /** Cancels the latest valid goal of the match. */
  disallowGoal(matchId: number): Promise<SourceEvent> {
    return this.sendRequest('disallow-goal', { matchId });
  }

  async setMatchClock(
    matchId: number,
    clock: { status: MatchStatus; elapsed?: number; extra?: number },
  ): Promise<void> {
    await this.sendRequest('match-clock', { matchId, ...clock });
  }

  async advanceTime(minutes: number): Promise<void> {
    await this.sendRequest('advance', { minutes });
  }

  async resumeClock(): Promise<void> {
    await this.sendRequest('pause', { isPaused: false });
  }

  async setFault(
    service: 'source' | 'relay' | 'feeds',
    fault: 'hang' | 'error' | 'empty' | null,
  ): Promise<void> {
    await this.sendRequest('fault', { service, fault });
  }

  listPushMessages(): Promise<RelayedMessage[]> {
    return this.sendRequest('push-messages');
  }

  private async sendRequest<Result>(command: string, body?: object): Promise<Result> {
    this.hasChangedState ||= body !== undefined;
    const response = await fetch(`${this.stubUrl}/control/${command}`, {
      method: body ? 'POST' : 'GET',
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`/control/${command} answered ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }
}
