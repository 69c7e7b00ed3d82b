import type { Match, MatchLineup } from '@/lib/api/types';
import { hasStarted } from '@/lib/match/status';

import { type Lineup, listPlayerIds, type Prediction } from './storedLineups';

export interface PredictionScore {
  /** Picked, and started. */
  correctPlayerIds: number[];
  /** Picked, and did not start. */
  wrongPlayerIds: number[];
  /** Started, and not picked. */
  missedPlayerIds: number[];
}

/** `teamMatches` is one team's matches by kick-off. The result can be one past the last index. */
export function getNextMatchIndex(teamMatches: readonly Match[]): number {
  return teamMatches.map(hasStarted).lastIndexOf(true) + 1;
}

/**
 * The lineup that counts for a match: the last one saved, and not deleted, before `sheet` was
 * published. Times decide, because an offline phone does not know that the sheet is out.
 */
export function findPredictedLineup(
  predictions: readonly Prediction[],
  { teamId, matchIndex }: { teamId: number; matchIndex: number },
  sheet: MatchLineup | undefined,
): Lineup | undefined {
  const deadlineMs = sheet ? Date.parse(sheet.publishedAt) : Infinity;
  const isBeforeDeadline = (instant: string | null) =>
    instant !== null && Date.parse(instant) < deadlineMs;
  return predictions.find(
    (prediction) =>
      prediction.lineup.teamId === teamId &&
      prediction.matchIndex === matchIndex &&
      isBeforeDeadline(prediction.lineup.updatedAt) &&
      !isBeforeDeadline(prediction.deletedAt),
  )?.lineup;
}

export function scorePrediction(lineup: Lineup, sheet: MatchLineup): PredictionScore {
  const pickedIds = listPlayerIds(lineup);
  const starterIds = sheet.starterPlayerIds;
  return {
    correctPlayerIds: pickedIds.filter((id) => starterIds.includes(id)),
    wrongPlayerIds: pickedIds.filter((id) => !starterIds.includes(id)),
    missedPlayerIds: starterIds.filter((id) => !pickedIds.includes(id)),
  };
}
