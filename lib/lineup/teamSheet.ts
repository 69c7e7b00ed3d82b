import { type Formation, FORMATIONS, POSITIONS, STARTER_COUNT } from '@/constants/formations';
import type { MatchDetail, MatchEvent, MatchLineup, Player } from '@/lib/api/types';
import { findPlayer } from '@/lib/squad/players';

import { findCheapestAssignment } from './assignment';
import { calculateSlotLayouts, getRowSizes } from './pitchLayout';
import {
  fitToFormation,
  getSquaredDistance,
  movePlayer,
  type Selection,
  type SlotPlayers,
} from './selection';

/** A published lineup in slot order. A starter who is absent from the squad is null. */
export interface ArrangedSheet {
  rowSizes: number[];
  players: SlotPlayers;
}

const MAX_ROW_SIZE = 6;
const FALLBACK_ROW_SIZE = 4;
const STRIKER_NUMBER = 9;

export function findSheet(
  detail: MatchDetail | undefined,
  teamId: number,
): MatchLineup | undefined {
  return detail?.lineups.find((sheet) => sheet.teamId === teamId);
}

/** Rows of "4-2-3-1", or rows of four when `formation` does not describe the outfield players. */
function parseOutfieldRows(formation: string, outfieldCount: number): number[] {
  const rowSizes = (formation.match(/\d+/g) ?? []).map(Number);
  const isValid =
    rowSizes.every((size) => size > 0 && size <= MAX_ROW_SIZE) &&
    rowSizes.reduce((sum, size) => sum + size, 0) === outfieldCount;
  if (isValid) return rowSizes;
  return Array.from({ length: Math.ceil(outfieldCount / FALLBACK_ROW_SIZE) }, (_, rowIndex) =>
    Math.min(FALLBACK_ROW_SIZE, outfieldCount - rowIndex * FALLBACK_ROW_SIZE),
  );
}

/** Positions do not tell a striker from a winger, so the number 9, or else the top scorer, leads. */
function centreStriker(players: SlotPlayers, frontRowSize: number): SlotPlayers {
  const forwards = players.flatMap((player) => (player?.position === 'FW' ? [player] : []));
  const striker =
    forwards.find((player) => player.number === STRIKER_NUMBER) ??
    forwards.sort((first, second) => second.goals - first.goals)[0];
  const centreIndex = players.length - Math.ceil(frontRowSize / 2);
  return striker ? movePlayer(players, centreIndex, striker) : players;
}

/** The source gives no coordinates, so the starters fill the rows from the back by position. */
export function arrangeSheet(sheet: MatchLineup, squad: readonly Player[]): ArrangedSheet {
  const starters = sheet.starterPlayerIds.slice(0, STARTER_COUNT).map((playerId, index) => {
    const player = findPlayer(squad, playerId);
    // The source lists the goalkeeper first.
    const position = player?.position ?? (index === 0 ? 'GK' : 'MF');
    return { player, order: POSITIONS.indexOf(position) };
  });
  starters.sort((first, second) => first.order - second.order);
  const rowSizes = [1, ...parseOutfieldRows(sheet.formation, starters.length - 1)];
  const players = starters.map(({ player }) => player);
  return { rowSizes, players: centreStriker(players, rowSizes.at(-1) ?? 1) };
}

function findClosestFormation(rowSizes: readonly number[]): Formation {
  const layouts = calculateSlotLayouts(rowSizes);
  const candidates = FORMATIONS.map((formation) => {
    const targetRowSizes = getRowSizes(formation);
    const targets = calculateSlotLayouts(targetRowSizes);
    const { totalCost } = findCheapestAssignment(
      layouts.map((layout) => targets.map((target) => getSquaredDistance(layout, target))),
    );
    // Fans tell formations apart by the defence first, and then by the attack.
    const defenceCost = 2 * Math.abs((rowSizes[1] ?? 0) - (targetRowSizes[1] ?? 0));
    const attackCost = Math.abs((rowSizes.at(-1) ?? 0) - (targetRowSizes.at(-1) ?? 0));
    return { formation, cost: totalCost + defenceCost + attackCost };
  });
  return candidates.reduce((best, next) => (next.cost < best.cost ? next : best)).formation;
}

export function copySheet(sheet: MatchLineup, squad: readonly Player[]): Selection {
  const { rowSizes, players } = arrangeSheet(sheet, squad);
  return fitToFormation(players, rowSizes, findClosestFormation(rowSizes));
}

export type MatchMark = 'goal' | 'yellow' | 'red' | 'substituted';

/** What the pitch shows beside a starter. A red card replaces a yellow one. */
export function listMatchMarks(events: readonly MatchEvent[], playerId: number): MatchMark[] {
  const eventTypes = events
    .filter((event) => event.playerId === playerId && !event.isCancelled)
    .map((event) => event.type);
  const marks: MatchMark[] = [];
  if (eventTypes.includes('GOAL') || eventTypes.includes('PENALTY_GOAL')) marks.push('goal');
  if (eventTypes.includes('RED')) marks.push('red');
  else if (eventTypes.includes('YELLOW')) marks.push('yellow');
  if (events.some((event) => event.playerOffId === playerId)) marks.push('substituted');
  return marks;
}

export function findEntrance(
  events: readonly MatchEvent[],
  playerId: number,
): MatchEvent | undefined {
  return events.find((event) => event.type === 'SUB' && event.playerId === playerId);
}
