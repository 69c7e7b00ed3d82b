import { matchDetailSchema } from '@/lib/api/schemas/matchDetail';
import { liveSchema, tournamentSchema } from '@/lib/api/schemas/tournament';
import type { Live, Match, MatchDetail, Tournament } from '@/lib/api/types';
import { hasStarted, isFinished, isInProgress, selectNewerMatch } from '@/lib/match/status';

import type { Resource } from './Resource';

function findMatch(matches: readonly Match[] | undefined, matchId: number): Match | undefined {
  return matches?.find((match) => match.id === matchId);
}

/** The fixture without a score. Its revision is below that of any real response. */
function concealMatch(match: Match): Match {
  return {
    ...match,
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
    revision: 0,
  };
}

/** Whether the teams or placeholders of `match` can change with the result of `liveMatch`. */
function canDecidePairing(liveMatch: Match, match: Match): boolean {
  return match.stage !== 'GROUP' && match.stage !== liveMatch.stage && !hasStarted(match);
}

function concealPairing(match: Match): Match {
  return {
    ...concealMatch(match),
    homeTeamId: null,
    awayTeamId: null,
    homePlaceholder: null,
    awayPlaceholder: null,
  };
}

export const liveResource: Resource<Live> = {
  key: 'live',
  schema: liveSchema,
  sendRequest: (client, signal) => client.GET('/api/v1/live', { signal }),
  merge(previous, next) {
    if (next.version < previous.version) return previous;
    const matches = next.matches.map((match) =>
      selectNewerMatch(findMatch(previous.matches, match.id) ?? match, match),
    );
    return { ...next, matches };
  },
  canReveal: () => true,
};

export const tournamentResource: Resource<Tournament> = {
  key: 'tournament',
  schema: tournamentSchema,
  sendRequest: (client, signal) => client.GET('/api/v1/tournament', { signal }),
  merge: (previous, next) => (next.version < previous.version ? previous : next),
  isOutdated: ({ value }, { live }) => value.version < (live?.version ?? 0),
  canReveal: () => true,
  conceal(tournament, liveMatches) {
    // A result also changes eliminations and pairings, which only the server can derive.
    const hasHeldResult = tournament.matches.some(
      (match) => isFinished(match) && findMatch(liveMatches, match.id),
    );
    if (hasHeldResult) return undefined;
    const liveGroups = tournament.matches.filter(isInProgress).map((match) => match.group);
    return {
      ...tournament,
      matches: tournament.matches.map((match) =>
        isInProgress(match) ? concealMatch(match) : match,
      ),
      standings: tournament.standings.filter((row) => !liveGroups.includes(row.group)),
      projectedPairings: [],
    };
  },
};

export function createMatchDetailResource(matchId: number): Resource<MatchDetail> {
  return {
    key: `matches/${matchId}`,
    schema: matchDetailSchema,
    sendRequest: (client, signal) =>
      client.GET('/api/v1/matches/{id}', { params: { path: { id: matchId } }, signal }),
    merge: (previous, next) => (next.match.revision < previous.match.revision ? previous : next),
    isOutdated({ value }, { live, tournament }) {
      const latest = findMatch(live?.matches, matchId) ?? findMatch(tournament?.matches, matchId);
      return value.match.revision < (latest?.revision ?? 0);
    },
    canReveal: (liveMatch, { match }) =>
      liveMatch.id === matchId || canDecidePairing(liveMatch, match),
    conceal: ({ match, lineups }) => ({
      match: hasStarted(match) ? concealMatch(match) : concealPairing(match),
      events: [],
      stats: [],
      lineups,
    }),
  };
}
