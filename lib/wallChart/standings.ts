import { wallChartStrings } from '@/constants/strings/wallChart';
import type { Standing, Team } from '@/lib/api/types';

export type ColumnKey = keyof typeof wallChartStrings.columns;
export type Zone = keyof typeof wallChartStrings.zones;

export interface HeadToHeadLead {
  teamId: number;
  /** The teams that are listed above it, but that it is officially ahead of. */
  trailingTeamIds: number[];
}

export function listGroupNames(teams: readonly Team[]): string[] {
  return [...new Set(teams.map((team) => team.group))].sort();
}

export function listGroupRows(standings: readonly Standing[], group: string): Standing[] {
  return standings.filter((row) => row.group === group).sort((a, b) => a.rank - b.rank);
}

export function listThirdPlaceRows(standings: readonly Standing[]): Standing[] {
  return standings
    .filter((row) => row.thirdPlaceRank !== null)
    .sort((a, b) => (a.thirdPlaceRank ?? 0) - (b.thirdPlaceRank ?? 0));
}

/** Where the row's official rank leads. */
export function getZone({ officialRank }: Standing): Zone | undefined {
  if (officialRank <= 2) return 'DIRECT';
  return officialRank === 3 ? 'THIRD' : undefined;
}

export function formatCell(row: Standing, column: ColumnKey): string {
  if (column !== 'goalDifference') return String(row[column]);
  const difference = row.gf - row.ga;
  if (difference === 0) return '0';
  return difference > 0 ? `+${difference}` : `−${-difference}`;
}

/**
 * The teams whose official rank beats a row above them. Rows that are level on points, goal
 * difference and goals scored are left out: conduct or world ranking may have separated them.
 */
export function listHeadToHeadLeads(rows: readonly Standing[]): HeadToHeadLead[] {
  return rows.flatMap((row) => {
    const trailingTeamIds = rows
      .filter((other) => other.rank < row.rank && other.officialRank > row.officialRank)
      .filter((other) => other.points !== row.points || other.gf !== row.gf || other.ga !== row.ga)
      .map((other) => other.teamId);
    return trailingTeamIds.length > 0 ? [{ teamId: row.teamId, trailingTeamIds }] : [];
  });
}
