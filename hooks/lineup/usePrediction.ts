import { useStoredValue } from '@/hooks/useStoredValue';
import type { Match, MatchDetail } from '@/lib/api/types';
import {
  findPredictedLineup,
  type PredictionScore,
  scorePrediction,
} from '@/lib/lineup/prediction';
import { type Lineup, storedLineups } from '@/lib/lineup/storedLineups';
import { findSheet } from '@/lib/lineup/teamSheet';

import { useTeamSchedule } from './useTeamSchedule';

export interface MatchPrediction {
  lineup: Lineup;
  /** Undefined until the team sheet is published. */
  score: PredictionScore | undefined;
}

/** The fan's prediction for `teamId` in `match`, if there is one. */
export function usePrediction(
  match: Match,
  detail: MatchDetail | undefined,
  teamId: number,
): MatchPrediction | undefined {
  const [{ predictions }] = useStoredValue(storedLineups);
  const { teamMatches } = useTeamSchedule(teamId);
  const matchIndex = teamMatches.findIndex(({ id }) => id === match.id);
  const sheet = findSheet(detail, teamId);
  const lineup = findPredictedLineup(predictions, { teamId, matchIndex }, sheet);
  return lineup && { lineup, score: sheet && scorePrediction(lineup, sheet) };
}
