import { type Position, POSITIONS } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import type { Player } from '@/lib/api/types';

export interface PositionGroup {
  position: Position;
  players: Player[];
}

export function findPlayer(squad: readonly Player[], playerId: number | null): Player | null {
  return squad.find((player) => player.id === playerId) ?? null;
}

export function getShortName(player: Player | null): string {
  return player?.shortName ?? lineupStrings.unknownPlayer;
}

export function listShortNames(squad: readonly Player[], playerIds: readonly number[]): string[] {
  return playerIds.map((playerId) => getShortName(findPlayer(squad, playerId)));
}

/** One group for each of `positions` that has a player, in that order. */
export function groupByPosition(
  squad: readonly Player[],
  positions: readonly Position[] = POSITIONS,
): PositionGroup[] {
  return positions
    .map((position) => ({
      position,
      players: squad.filter((player) => player.position === position),
    }))
    .filter(({ players }) => players.length > 0);
}

/** "VD" for "Virgil van Dijk", and "R" for "Rodri". */
export function getInitials(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1) ?? ''].map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}
