import type { Live, Match, MatchDetail, MatchEvent, News } from '@/lib/api/types';
import { isValidGoal } from '@/lib/match/goals';
import { isInProgress } from '@/lib/match/status';

import { type Checkpoint, DEFAULT_CHECKPOINT } from '../stack/checkpoints';
import { DeviceRegistry } from './DeviceRegistry';
import {
  createResponse,
  type Fault,
  readRequest,
  type RecordedRequest,
  simulateFault,
  type StubResponse,
} from './http';
import { loadRecording } from './loadRecording';
import type { Recording } from './Recording';

/** The API as fixed JSON. It applies no tournament rule: tables and journeys stay as recorded. */
export class BackendStub {
  /** What the stub serves. A test may edit it. */
  data: Recording;
  sourceStaleSince: string | null = null;
  allFeedsFailed = false;
  readonly requests: RecordedRequest[] = [];
  readonly devices = new DeviceRegistry();

  private fault: Fault | null = null;
  private readonly overrideByPath = new Map<string, StubResponse>();

  constructor(checkpoint: Checkpoint) {
    this.data = loadRecording(checkpoint);
  }

  get recordedAt(): Date {
    return new Date(this.data.recordedAt);
  }

  readonly fetch = async (request: Request): Promise<Response> => {
    const recordedRequest = await readRequest(request);
    this.requests.push(recordedRequest);
    if (this.fault) {
      return simulateFault(this.fault, request.signal);
    }
    return createResponse(
      this.overrideByPath.get(recordedRequest.path) ?? this.routeRequest(recordedRequest),
    );
  };

  setFault(fault: Fault | null): void {
    this.fault = fault;
  }

  /** Answers every request for `path` with `response`, until it is called with null. */
  overrideResponse(path: string, response: StubResponse | null): void {
    if (response) {
      this.overrideByPath.set(path, response);
    } else {
      this.overrideByPath.delete(path);
    }
  }

  /** Serves a later checkpoint, as if time had passed. */
  loadCheckpoint(checkpoint: Checkpoint): void {
    this.data = loadRecording(checkpoint);
  }

  getLive(): Live {
    const { version, matches } = this.data.tournament;
    return {
      version,
      sourceStaleSince: this.sourceStaleSince,
      matches: matches.filter(isInProgress),
    };
  }

  /** A match with no recorded detail has no events, stats or lineups. */
  getMatchDetail(matchId: number): MatchDetail {
    const match = this.data.tournament.matches.find(({ id }) => id === matchId);
    if (!match) {
      throw new Error(`matchId must be between 1 and 104, got ${matchId}`);
    }
    const detail = this.data.matchDetails[matchId] ?? { events: [], stats: [], lineups: [] };
    return (this.data.matchDetails[matchId] = { ...detail, match });
  }

  /** Raises the revision and, unless only the clock changes, the tournament version. */
  updateMatch(matchId: number, changes: Partial<Match>): Match {
    const { match } = this.getMatchDetail(matchId);
    if (Object.keys(changes).some((key) => key !== 'elapsed' && key !== 'extra')) {
      for (const document of [this.data.tournament, ...Object.values(this.data.journeys)]) {
        Object.assign(document, { version: document.version + 1 });
      }
    }
    return Object.assign(match, changes, { revision: match.revision + 1 });
  }

  /** Defaults: the home team, and the current minute. */
  appendGoal(goal: Pick<MatchEvent, 'matchId'> & Partial<MatchEvent>): MatchEvent {
    const teamId = goal.teamId ?? this.getMatchDetail(goal.matchId).match.homeTeamId ?? 0;
    const { homeGoals, awayGoals } = this.changeScore(goal.matchId, teamId, 1);
    return this.appendEvent({ type: 'GOAL', teamId, homeGoals, awayGoals, ...goal });
  }

  /** Cancels the latest valid goal of the match, and returns the review. */
  appendDisallowedGoal(matchId: number): MatchEvent {
    const goal = this.getMatchDetail(matchId).events.filter(isValidGoal).at(-1);
    if (!goal) {
      throw new Error(`Match ${matchId} has no goal to disallow`);
    }
    Object.assign(goal, { isCancelled: true, homeGoals: null, awayGoals: null });
    const { id, teamId, playerId, playerName, playerShortName } = goal;
    this.changeScore(matchId, teamId, -1);
    const scorer = { playerId, playerName, playerShortName };
    return this.appendEvent({
      type: 'VAR_DISALLOWED',
      matchId,
      teamId,
      goalEventId: id,
      ...scorer,
    });
  }

  private changeScore(matchId: number, teamId: number, difference: number): Match {
    const { match } = this.getMatchDetail(matchId);
    const side = teamId === match.homeTeamId ? 'homeGoals' : 'awayGoals';
    return this.updateMatch(matchId, { [side]: (match[side] ?? 0) + difference });
  }

  private appendEvent(
    fields: Pick<MatchEvent, 'matchId' | 'teamId' | 'type'> & Partial<MatchEvent>,
  ): MatchEvent {
    const { match, events } = this.getMatchDetail(fields.matchId);
    const event: MatchEvent = {
      id: `stub-${events.length + 1}`,
      period: null,
      minute: match.elapsed ?? 1,
      extra: match.extra,
      playerId: null,
      playerName: '',
      playerShortName: fields.playerName ?? '',
      assistPlayerId: null,
      assistName: null,
      playerOffId: null,
      playerOffName: null,
      secondYellow: false,
      kickNumber: null,
      isCancelled: false,
      goalEventId: null,
      homeGoals: null,
      awayGoals: null,
      ...fields,
    };
    events.push(event);
    return event;
  }

  private getNews(teamId: number): News {
    const { newsItems } = this.data;
    const nationItems = newsItems.filter((item) => item.teamTags.includes(teamId));
    const otherItems = newsItems.filter((item) => !nationItems.includes(item));
    return { items: [...nationItems, ...otherItems], allFeedsFailed: this.allFeedsFailed };
  }

  private routeRequest(request: RecordedRequest): StubResponse {
    if (request.path.startsWith('/devices')) {
      return this.devices.handleRequest(request);
    }
    const id = Number(request.path.split('/')[2]);
    const getBodyByRoute: Record<string, () => unknown> = {
      '/tournament': () => this.data.tournament,
      '/live': () => this.getLive(),
      '/matches/{id}': () => this.getMatchDetail(id),
      '/teams/{id}/squad': () => this.data.squads[id],
      '/teams/{id}/journey': () => this.data.journeys[id],
      '/news': () => this.getNews(Number(request.query.teamId)),
    };
    const body = getBodyByRoute[request.path.replace(/\d+/, '{id}')]?.();
    return body ? { body } : { status: 404, body: { detail: `${request.path} is not recorded` } };
  }
}

export function createBackendStub({
  checkpoint = DEFAULT_CHECKPOINT,
}: { checkpoint?: Checkpoint } = {}): BackendStub {
  return new BackendStub(checkpoint);
}
