import { cardStrings } from '@/constants/strings/cards';
import { matchStrings } from '@/constants/strings/match';
import type { Match } from '@/lib/api/types';
import { formatMatchClock, formatScore } from '@/lib/match/format';

const { statuses } = matchStrings;

const HEADING_BY_CLOCK: Record<string, string> = {
  [statuses.FT.short]: cardStrings.fullTime,
  [statuses.AET.short]: cardStrings.afterExtraTime,
  [statuses.PEN.short]: cardStrings.penalties,
  [statuses.HT.short]: cardStrings.halfTime,
  [statuses.LIVE.short]: statuses.LIVE.short,
  [statuses.SUSPENDED.short]: statuses.SUSPENDED.short,
};

/** The state of a started match in full words: "Full time" or "Live · 90+4'". */
export function formatResultHeading(match: Match): string {
  const clock = formatMatchClock(match);
  return HEADING_BY_CLOCK[clock] ?? cardStrings.live(clock);
}

/** "Paraguay win 4 – 3 on penalties", the running tally during a shoot-out, or null without one. */
export function formatShootout(match: Match, homeName: string, awayName: string): string | null {
  const { homePens, awayPens, winnerTeamId } = match;
  if (homePens === null) return null;
  if (winnerTeamId === null) return cardStrings.shootoutTally(formatScore(homePens, awayPens));
  return winnerTeamId === match.homeTeamId
    ? cardStrings.shootoutResult(homeName, formatScore(homePens, awayPens))
    : cardStrings.shootoutResult(awayName, formatScore(awayPens, homePens));
}
