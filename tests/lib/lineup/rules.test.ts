import { findLineupProblem } from '@/lib/lineup/rules';
import { EMPTY_SELECTION } from '@/lib/lineup/selection';
import { createPlayer, createSelection } from '@/tests/support/lineups';

function replaceSlot(slotIndex, player) {
  return createSelection().players.map((current, index) =>
    index === slotIndex ? player : current,
  );
}

describe('findLineupProblem', () => {
  it.each([
    ['eleven players with one goalkeeper', createSelection().players, null],
    ['no player', EMPTY_SELECTION.players, 'Fill all 11 positions'],
    ['ten players', replaceSlot(10, null), 'Fill all 11 positions'],
    ['an empty goalkeeper slot', replaceSlot(0, null), 'Fill all 11 positions'],
    ['no goalkeeper', replaceSlot(0, createPlayer(20, 'DF')), 'Your XI needs a goalkeeper'],
    ['two goalkeepers', replaceSlot(1, createPlayer(20, 'GK')), 'Pick only one goalkeeper'],
    ['a duplicate', replaceSlot(1, createPlayer(3, 'DF')), 'A player can only be picked once'],
  ])('returns the expected message for %s', (_description, players, expected) => {
    expect(findLineupProblem(players)).toBe(expected);
  });
});
