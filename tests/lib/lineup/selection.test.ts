import * as fc from 'fast-check';

import { FORMATIONS, POSITIONS } from '@/constants/formations';
import { getSlotRoles } from '@/lib/lineup/pitchLayout';
import {
  assignPlayer,
  changeFormation,
  EMPTY_SELECTION,
  findNewMismatch,
  isSuitable,
} from '@/lib/lineup/selection';
import { createPlayer, createSelection, listIds } from '@/tests/support/lineups';

describe('assignPlayer', () => {
  it('replaces the occupant with a player from outside the lineup', () => {
    const { players } = assignPlayer(createSelection(), 1, createPlayer(20, 'DF'));

    expect(listIds(players)).toEqual([1, 20, 3, 4, 5, 6, 7, 8, 9, 10, 11]);
  });

  it('swaps two slots when the player is already in the lineup', () => {
    const { players } = assignPlayer(createSelection(), 1, createPlayer(5, 'DF'));

    expect(listIds(players)).toEqual([1, 5, 3, 4, 2, 6, 7, 8, 9, 10, 11]);
  });

  it('moves a player to an empty slot without duplicating him', () => {
    const defender = createPlayer(5, 'DF');

    const { players } = assignPlayer(assignPlayer(EMPTY_SELECTION, 1, defender), 2, defender);

    expect(listIds(players).slice(1, 3)).toEqual([null, 5]);
  });

  it('empties only the given slot when the player is null', () => {
    const { players } = assignPlayer(createSelection(), 10, null);

    expect(listIds(players)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, null]);
  });
});

describe('findNewMismatch', () => {
  it('returns a forward who is put in defence', () => {
    const forward = createPlayer(20, 'FW');

    const mismatch = findNewMismatch(EMPTY_SELECTION, assignPlayer(EMPTY_SELECTION, 1, forward));

    expect(mismatch).toEqual({ player: forward, role: ['DF'] });
  });

  it('returns the displaced player when only he is out of position after a swap', () => {
    const selection = createSelection();
    const [midfielder, winger] = [selection.players[5], selection.players[8]];

    expect(findNewMismatch(selection, assignPlayer(selection, 8, midfielder))?.player).toBe(winger);
  });

  it('ignores a mismatch that was confirmed earlier', () => {
    const selection = assignPlayer(EMPTY_SELECTION, 1, createPlayer(20, 'FW'));

    const next = assignPlayer(selection, 2, createPlayer(3, 'DF'));

    expect(findNewMismatch(selection, next)).toBeUndefined();
  });
});

describe('changeFormation', () => {
  it.each(['4-4-2', '4-2-3-1'])('keeps the back four from 4-3-3 to %s', (formation) => {
    const { players } = changeFormation(createSelection('4-3-3'), formation);

    expect(listIds(players).slice(0, 5)).toEqual([1, 2, 3, 4, 5]);
  });

  it.each([
    ['4-3-3', '4-4-2'],
    ['4-3-3', '4-2-3-1'],
    ['4-3-3', '3-4-3'],
    ['5-3-2', '3-5-2'],
  ])('finds a suitable slot for everyone from %s to %s', (from, to) => {
    const { players } = changeFormation(createSelection(from), to);

    const roles = getSlotRoles(to);
    expect(players.filter((player, index) => !isSuitable(player, roles[index]))).toEqual([]);
  });

  it('keeps a lone striker in attack', () => {
    const selection = assignPlayer(EMPTY_SELECTION, 9, createPlayer(9, 'FW'));

    expect(changeFormation(selection, '4-2-3-1').players[10]?.id).toBe(9);
  });

  it('keeps exactly the same players for any lineup and pair of formations', () => {
    const formation = fc.constantFrom(...FORMATIONS);
    const positions = fc.array(fc.option(fc.constantFrom(...POSITIONS)), {
      minLength: 11,
      maxLength: 11,
    });

    fc.assert(
      fc.property(formation, formation, positions, (from, to, slotPositions) => {
        const players = slotPositions.map(
          (position, index) => position && createPlayer(index, position),
        );
        const changed = changeFormation({ formation: from, players }, to);
        expect(listIds(changed.players).sort()).toEqual(listIds(players).sort());
      }),
      { seed: 1, numRuns: 50 },
    );
  });
});
