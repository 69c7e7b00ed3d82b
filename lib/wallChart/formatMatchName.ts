import { matchStrings } from '@/constants/strings/match';
import { wallChartStrings } from '@/constants/strings/wallChart';
import type { Match } from '@/lib/api/types';

/** The name that the server's placeholders cite: "Match 78", "Quarter-final 2". */
export function formatMatchName(matches: readonly Match[], { id, stage }: Match): string {
  if (stage === 'R32' || stage === 'R16') return wallChartStrings.bracket.matchName(id);
  if (stage !== 'QF' && stage !== 'SF') return matchStrings.stages[stage];
  const number = matches.filter((match) => match.stage === stage && match.id <= id).length;
  return `${matchStrings.stages[stage]} ${number}`;
}
