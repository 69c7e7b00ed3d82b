import { type Formation, type SlotRole, STARTER_COUNT } from '@/constants/formations';
import type { Player } from '@/lib/api/types';

import { findCheapestAssignment } from './assignment';
import { calculateSlotLayouts, getRowSizes, getSlotRoles, type SlotLayout } from './pitchLayout';

/** The player of each slot by slot index; null for an empty slot. */
export type SlotPlayers = readonly (Player | null)[];

/** A lineup whose player ids are resolved against the squad. */
export interface Selection {
  formation: Formation;
  players: SlotPlayers;
}

export const EMPTY_SELECTION: Selection = {
  formation: '4-3-3',
  players: Array.from({ length: STARTER_COUNT }, () => null),
};

// Costs are comparable with a squared distance on the pitch, which is at most 2.
const SECONDARY_POSITION_COST = 0.05;
const UNSUITABLE_POSITION_COST = 0.3;

export function isSuitable(player: Player, role: SlotRole): boolean {
  return role.includes(player.position);
}

export function countPlayers(players: SlotPlayers): number {
  return players.filter((player) => player !== null).length;
}

/** A player who already has a slot exchanges it with this slot's occupant, so none is duplicated. */
export function movePlayer(
  players: SlotPlayers,
  slotIndex: number,
  player: Player | null,
): SlotPlayers {
  const occupant = players[slotIndex] ?? null;
  return players.map((current, index) => {
    if (index === slotIndex) return player;
    return player && current?.id === player.id ? occupant : current;
  });
}

export function assignPlayer(
  selection: Selection,
  slotIndex: number,
  player: Player | null,
): Selection {
  return { ...selection, players: movePlayer(selection.players, slotIndex, player) };
}

/** The first player that the change from `previous` to `next` puts in an unsuitable slot. */
export function findNewMismatch(
  previous: Selection,
  next: Selection,
): { player: Player; role: SlotRole } | undefined {
  return getSlotRoles(next.formation).flatMap((role, index) => {
    const player = next.players[index];
    const isNew = player && player.id !== previous.players[index]?.id;
    return isNew && !isSuitable(player, role) ? [{ player, role }] : [];
  })[0];
}

export function getSquaredDistance(first: SlotLayout, second: SlotLayout): number {
  // A move across the pitch changes a player's job less than a move along it.
  return ((first.x - second.x) / 2) ** 2 + (first.y - second.y) ** 2;
}

function getPositionCost(player: Player, role: SlotRole): number {
  if (player.position === role[0]) return 0;
  return isSuitable(player, role) ? SECONDARY_POSITION_COST : UNSUITABLE_POSITION_COST;
}

/** Moves each outfield player to a near, suitable slot of `formation`. The goalkeeper stays. */
export function fitToFormation(
  players: SlotPlayers,
  rowSizes: readonly number[],
  formation: Formation,
): Selection {
  const outfieldPlayers = calculateSlotLayouts(rowSizes).flatMap((layout, index) => {
    const player = players[index];
    return player && index > 0 && index < STARTER_COUNT ? [{ player, layout }] : [];
  });
  const targetLayouts = calculateSlotLayouts(getRowSizes(formation));
  const outfieldSlots = getSlotRoles(formation)
    .flatMap((role, index) => (targetLayouts[index] ? [{ role, ...targetLayouts[index] }] : []))
    .slice(1);
  const { columnIndexes } = findCheapestAssignment(
    outfieldPlayers.map(({ player, layout }) =>
      outfieldSlots.map(
        (slot) => getSquaredDistance(layout, slot) + getPositionCost(player, slot.role),
      ),
    ),
  );
  const fittedPlayers = outfieldSlots.map(
    (_, index) => outfieldPlayers[columnIndexes.indexOf(index)]?.player ?? null,
  );
  return { formation, players: [players[0] ?? null, ...fittedPlayers] };
}

export function changeFormation(selection: Selection, formation: Formation): Selection {
  if (formation === selection.formation) return selection;
  return fitToFormation(selection.players, getRowSizes(selection.formation), formation);
}
