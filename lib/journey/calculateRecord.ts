import type { Match } from '@/lib/api/types';
import { getTeamPerspective, type Outcome } from '@/lib/match/outcome';
import { listTeamMatches } from '@/lib/match/teamMatches';

export type TeamRecord = Record<Outcome | 'goalsFor' | 'goalsAgainst', number>;

/** Totals of finished matches. A shoot-out counts as a win or a loss, and adds no goals. */
export function calculateRecord(matches: readonly Match[], teamId: number): TeamRecord {
  const record = { W: 0, D: 0, L: 0, goalsFor: 0, goalsAgainst: 0 };
  for (const match of listTeamMatches(matches, teamId)) {
    const { side, opponentSide, outcome } = getTeamPerspective(match, teamId);
    if (!outcome) continue;
    record[outcome] += 1;
    record.goalsFor += match[`${side}Goals`] ?? 0;
    record.goalsAgainst += match[`${opponentSide}Goals`] ?? 0;
  }
  return record;
}
