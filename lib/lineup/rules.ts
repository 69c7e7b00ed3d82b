import { array, mixed, ValidationError } from 'yup';

import { STARTER_COUNT } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import type { Player } from '@/lib/api/types';

import type { SlotPlayers } from './selection';

const { problems } = lineupStrings;

function countGoalkeepers(players: readonly Player[]): number {
  return players.filter((player) => player.position === 'GK').length;
}

const startersSchema = array(mixed<Player>().required())
  .required()
  .length(STARTER_COUNT, problems.incomplete)
  .test('unique', problems.duplicate, (players) => {
    return new Set(players.map((player) => player.id)).size === players.length;
  })
  .test('has-goalkeeper', problems.noGoalkeeper, (players) => countGoalkeepers(players) >= 1)
  .test('one-goalkeeper', problems.extraGoalkeeper, (players) => countGoalkeepers(players) <= 1);

/** The message of the first rule that `players` breaks, or null when the lineup can be shared. */
export function findLineupProblem(players: SlotPlayers): string | null {
  try {
    startersSchema.validateSync(players.filter((player) => player !== null));
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
