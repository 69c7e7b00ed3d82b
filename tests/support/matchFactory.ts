import type { Match, MatchEvent } from '@/lib/api/types';

export const HOME_TEAM_ID = 9;
export const AWAY_TEAM_ID = 22;

export function createMatch(overrides: Partial<Match> = {}): Match {
  return {
    id: 76,
    stage: 'R32',
    group: null,
    kickoffUtc: '2026-06-29T17:00:00Z',
    venue: 'Houston Stadium',
    city: 'Houston',
    homeTeamId: HOME_TEAM_ID,
    awayTeamId: AWAY_TEAM_ID,
    homeSlot: '1C',
    awaySlot: '2F',
    homePlaceholder: null,
    awayPlaceholder: null,
    status: 'SCHEDULED',
    elapsed: null,
    extra: null,
    homeGoals: null,
    awayGoals: null,
    homePens: null,
    awayPens: null,
    winnerTeamId: null,
    homeRedCards: 0,
    awayRedCards: 0,
    revision: 1,
    ...overrides,
  };
}

export function createEvent(overrides: Partial<MatchEvent> = {}): MatchEvent {
  return {
    id: `event-${overrides.minute ?? 10}`,
    matchId: 76,
    period: null,
    minute: 10,
    extra: null,
    type: 'GOAL',
    teamId: HOME_TEAM_ID,
    playerId: 905,
    playerName: 'Casemiro',
    playerShortName: 'Casemiro',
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
    ...overrides,
  };
}
