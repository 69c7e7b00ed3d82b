import { matchStrings } from '@/constants/strings/match';
import { matchesStrings } from '@/constants/strings/matches';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Match, Team } from '@/lib/api/types';
import { describeMatchStatus } from '@/lib/match/format';
import { hasSideLost, hasStarted, type MatchSide } from '@/lib/match/status';

import { useLatestMatch } from './useLive';

export interface SideSummary {
  team: Team | undefined;
  /** The team's name, or its placeholder. */
  name: string;
  goals: number;
  redCardCount: number;
  hasLost: boolean;
}

export interface MatchSummary {
  match: Match;
  home: SideSummary;
  away: SideSummary;
  /** One sentence for screen readers: "Brazil 2, Japan 1, 90 plus 6 minutes". */
  spokenLabel: string;
}

/** A match as it is now, with its teams looked up. */
export function useMatchSummary(snapshotMatch: Match): MatchSummary {
  const match = useLatestMatch(snapshotMatch);
  const tournament = useTournament();
  const formatter = useDateFormatter();

  function summarizeSide(side: MatchSide): SideSummary {
    const team = tournament.findTeam(match[`${side}TeamId`]);
    return {
      team,
      name: team?.name ?? match[`${side}Placeholder`] ?? matchStrings.undecidedTeam,
      goals: match[`${side}Goals`] ?? 0,
      redCardCount: match[`${side}RedCards`],
      hasLost: hasSideLost(match, side),
    };
  }

  const home = summarizeSide('home');
  const away = summarizeSide('away');
  const labelParts = [
    hasStarted(match)
      ? `${home.name} ${home.goals}, ${away.name} ${away.goals}`
      : matchStrings.spokenFixture(home.name, away.name),
    match.status === 'SCHEDULED'
      ? `${formatter.formatTime(match.kickoffUtc)}, ${match.city}`
      : describeMatchStatus(match),
    ...[home, away]
      .filter((side) => side.redCardCount > 0)
      .map((side) => matchesStrings.redCards(side.name, side.redCardCount)),
  ];
  return { match, home, away, spokenLabel: labelParts.join(', ') };
}
