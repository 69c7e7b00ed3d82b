import { FORMATIONS } from '@/constants/formations';
import { arrangeSheet, copySheet } from '@/lib/lineup/teamSheet';
import { createSelection, createSheet, listIds } from '@/tests/support/lineups';

const squad = createSelection('4-3-3').players;

describe('arrangeSheet', () => {
  it('orders the starters GK, DF, MF, FW', () => {
    const sheet = createSheet({ starterPlayerIds: [1, 9, 6, 2, 10, 7, 3, 11, 8, 4, 5] });

    const { players } = arrangeSheet(sheet, squad);

    expect(players.map((player) => player.position).join()).toBe(
      'GK,DF,DF,DF,DF,MF,MF,MF,FW,FW,FW',
    );
  });

  it.each([
    ['4-3-3', 9],
    ['4-2-3-1', 10],
  ])('puts the number 9 at the centre of the attack in %s', (formation, expectedSlotIndex) => {
    const { players } = arrangeSheet(createSheet({ formation }), squad);

    expect(listIds(players).indexOf(9)).toBe(expectedSlotIndex);
  });

  it('puts the top scorer at the centre of the attack when no forward wears 9', () => {
    const scorers = squad.map((player) => ({ ...player, number: null, goals: player.id }));

    expect(arrangeSheet(createSheet(), scorers).players[9].id).toBe(11);
  });

  it.each([
    ['4-1-2-3', [1, 4, 1, 2, 3]],
    [' 4 – 4 – 2 ', [1, 4, 4, 2]],
    ['', [1, 4, 4, 2]],
    ['4-4-4', [1, 4, 4, 2]],
    ['10', [1, 4, 4, 2]],
  ])('reads formation "%s" as rows %j', (formation, expectedRowSizes) => {
    expect(arrangeSheet(createSheet({ formation }), squad).rowSizes).toEqual(expectedRowSizes);
  });

  it('keeps an unknown first starter in goal', () => {
    const { players } = arrangeSheet(createSheet(), squad.slice(1));

    expect(listIds(players).slice(0, 5)).toEqual([null, 2, 3, 4, 5]);
  });
});

describe('copySheet', () => {
  it.each([
    ...FORMATIONS.map((formation) => [formation, formation]),
    ['4-1-2-3', '4-3-3'],
    ['4-2-1-3', '4-3-3'],
    ['4-1-3-2', '4-4-2'],
    ['4-1-4-1', '4-2-3-1'],
    ['3-4-1-2', '3-5-2'],
    ['5-4-1', '5-3-2'],
    ['5-2-3', '5-3-2'],
  ])('copies %s as %s', (formation, expected) => {
    expect(copySheet(createSheet({ formation }), squad).formation).toBe(expected);
  });

  it('leaves one slot empty for a starter who has left the squad', () => {
    const remainingSquad = squad.filter((player) => player.id !== 7);

    const { players } = copySheet(createSheet(), remainingSquad);

    expect(listIds(players).sort()).toEqual([...listIds(remainingSquad), null].sort());
  });
});
