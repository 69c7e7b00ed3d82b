import { MINUTE_MS } from '@/constants/durations';
import { homeStrings } from '@/constants/strings/home';
import { journeyStrings } from '@/constants/strings/journey';
import { matchStrings } from '@/constants/strings/match';
import type { Journey, Standing, Team } from '@/lib/api/types';
import { formatScore } from '@/lib/match/format';

import type { TeamRecord } from './calculateRecord';
import type { ProjectedRoute } from './types';

/** The Journey's title: "Three wins from the title". */
export function formatJourneyHeadline(journey: Journey | undefined, team: Team): string {
  if (!journey)
    return team.eliminated ? journeyStrings.outOfTournament : journeyStrings.defaultHeadline;
  const { status, stage, groupRank, winsToTitle, finalPosition } = journey;
  const positionName = finalPosition && journeyStrings.finalPositions[finalPosition - 1];
  if (positionName) return positionName;
  if (team.eliminated) return journeyStrings.outIn(journeyStrings.stagePhrases[stage]);
  if (winsToTitle !== null) return journeyStrings.winsFromTitle(winsToTitle);
  if (status === 'WAITING') return journeyStrings.waiting;
  if (status === 'NOT_STARTED' || groupRank === null) return journeyStrings.startsIn(team.group);
  return team.qualification === 'THROUGH'
    ? journeyStrings.throughTo(journeyStrings.stagePhrases.R32)
    : journeyStrings.rankInGroup(groupRank, team.group);
}

/** The line under the nation's name on Home: "Group C winners". */
export function formatTeamStatus(journey: Journey | undefined, team: Team): string {
  const groupName = matchStrings.groupName(team.group);
  if (!journey) return team.eliminated ? journeyStrings.outOfTournament : groupName;
  const { status, stage, groupRank, isGroupRankCertain } = journey;
  if (status === 'NOT_STARTED' || groupRank === null) {
    return `${groupName} · ${journeyStrings.worldRanking(team.worldRanking)}`;
  }
  if (status === 'WAITING') return journeyStrings.rankInGroup(groupRank, team.group);
  if (status === 'CHAMPIONS') return homeStrings.championsStatus;
  if (status !== 'KNOCKOUT') return formatJourneyHeadline(journey, team);
  if (stage === 'R32' && isGroupRankCertain) {
    if (groupRank === 1) return journeyStrings.groupWinners(team.group);
    if (groupRank === 2) return journeyStrings.groupRunnersUp(team.group);
  }
  return journeyStrings.throughTo(journeyStrings.stagePhrases[stage]);
}

/** "3d 4h", "20h 42m", "42 min", or "Due now" once the kick-off time has passed. */
export function formatCountdown(remainingMs: number): string {
  const minutes = Math.ceil(remainingMs / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return homeStrings.countdown.days(days, hours % 24);
  if (hours > 0) return homeStrings.countdown.hours(hours, minutes % 60);
  return minutes > 0 ? homeStrings.countdown.minutes(minutes) : homeStrings.kickoffDue;
}

/** "Group H · 1st · 7 pts", or "Group H" until the team has played. */
export function formatGroupSummary(group: string, standing: Standing | undefined): string {
  const groupName = matchStrings.groupName(group);
  if (!standing?.played) return groupName;
  const rank = journeyStrings.formatRank(standing.officialRank);
  return `${groupName} · ${rank} · ${journeyStrings.points(standing.points)}`;
}

/** Won, drawn, lost and goals. Empty until the team has a result. */
export function listRecordFigures(record: TeamRecord): { label: string; value: string }[] {
  const { W, D, L, goalsFor, goalsAgainst } = record;
  if (W + D + L === 0) return [];
  const labels = journeyStrings.record;
  return [
    { label: labels.W, value: String(W) },
    { label: labels.D, value: String(D) },
    { label: labels.L, value: String(L) },
    { label: labels.goals, value: formatScore(goalsFor, goalsAgainst) },
  ];
}

export function formatRouteNote(route: ProjectedRoute): string | undefined {
  if (!route.isPossible) return journeyStrings.impossibleRoute(route.groupRank);
  const matchCount = route.possibleMatchIds.length;
  return matchCount > 1 ? journeyStrings.variableRoute(matchCount) : undefined;
}
