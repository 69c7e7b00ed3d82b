import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { loadRecording } from '@/dev/backendStub/loadRecording';
import type { Checkpoint } from '@/dev/stack/checkpoints';

import { TEAM_IDS } from './teamIds';

export function loadTeamState(checkpoint: Checkpoint, teamId: number) {
  const { tournament, journeys } = loadRecording(checkpoint);
  const team = tournament.teams.find(({ id }) => id === teamId)!;
  return { ...tournament, team, journey: journeys[teamId]! };
}

/** England have lost their semi-final; the third-place match and the final are still to come. */
export function createBackendAfterSemiFinals() {
  const backend = createBackendStub({ checkpoint: 'after-final' });
  const unplayed = { elapsed: null, homeGoals: null, awayGoals: null, winnerTeamId: null };
  backend.updateMatch(103, { ...unplayed, status: 'SCHEDULED' });
  backend.updateMatch(104, { ...unplayed, status: 'SCHEDULED' });
  const journey = backend.data.journeys[TEAM_IDS.england]!;
  Object.assign(journey, {
    status: 'THIRD_PLACE_MATCH',
    finalPosition: null,
    championTeamId: null,
  });
  Object.assign(journey.steps.at(-1)!, { state: 'NEXT', outcome: null });
  backend.data.recordedAt = '2026-07-16T12:00:00Z';
  return backend;
}
