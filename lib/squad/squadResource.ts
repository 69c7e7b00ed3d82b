import { number, object, type Schema } from 'yup';

import { POSITIONS } from '@/constants/formations';
import {
  createEnumField,
  createListField,
  integerField,
  nullableIntegerField,
  nullableTextField,
  textField,
} from '@/lib/api/schemas/fields';
import type { Match, Player } from '@/lib/api/types';
import { involvesTeam } from '@/lib/match/status';
import type { Resource } from '@/lib/sync/Resource';

/** Photos arrive without a new tournament version. */
const MAX_AGE_MS = 60_000;

/** The default keeps a squad readable that was cached without these lists. */
const matchIdsField = createListField(integerField).default([]);

const squadSchema: Schema<Player[]> = createListField(
  object({
    id: integerField,
    teamId: integerField,
    name: textField,
    shortName: textField,
    number: nullableIntegerField,
    position: createEnumField(POSITIONS),
    age: integerField,
    club: textField,
    photoUrl: nullableTextField,
    appearances: integerField,
    goals: integerField,
    assists: integerField,
    rating: number().required().nullable(),
    yellow: integerField,
    red: integerField,
    goalEvents: createListField(
      object({
        matchId: integerField,
        minute: integerField,
        extra: nullableIntegerField,
        type: createEnumField(['GOAL', 'PENALTY_GOAL']),
      }),
    ),
    matchIds: object({
      appearances: matchIdsField,
      assists: matchIdsField,
      yellow: matchIdsField,
      red: matchIdsField,
    }).required(),
  }),
);

/** The player's totals as they were before `matches`. */
function excludeMatches(player: Player, matches: readonly Match[]): Player {
  const isIncluded = (matchId: number) => !matches.some(({ id }) => id === matchId);
  const goalEvents = player.goalEvents.filter(({ matchId }) => isIncluded(matchId));
  return {
    ...player,
    goalEvents,
    goals: goalEvents.length,
    appearances: player.matchIds.appearances.filter(isIncluded).length,
    assists: player.matchIds.assists.filter(isIncluded).length,
    yellow: player.matchIds.yellow.filter(isIncluded).length,
    red: player.matchIds.red.filter(isIncluded).length,
    // The match source supplies only the average, so the earlier value is unknown.
    rating: null,
  };
}

export function createSquadResource(teamId: number): Resource<Player[]> {
  return {
    key: `teams/${teamId}/squad`,
    schema: squadSchema,
    sendRequest: (client, signal) =>
      client.GET('/api/v1/teams/{id}/squad', { params: { path: { id: teamId } }, signal }),
    maxAgeMs: MAX_AGE_MS,
    isOutdated: ({ version }, { tournament }) => version < (tournament?.version ?? 0),
    canReveal: (liveMatch) => involvesTeam(liveMatch, teamId),
    conceal: (squad, liveMatches) => squad.map((player) => excludeMatches(player, liveMatches)),
  };
}
