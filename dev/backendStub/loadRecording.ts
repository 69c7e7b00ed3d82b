import type { Checkpoint } from '../stack/checkpoints';
import type { Recording } from './Recording';
import { recording as afterFinal } from './recordings/after-final.generated';
import { recording as beforeOpening } from './recordings/before-opening.generated';
import { recording as knockoutAddedTime } from './recordings/knockout-added-time.generated';
import { recording as lastGroupMatchday } from './recordings/last-group-matchday.generated';
import { recording as penaltyShootout } from './recordings/penalty-shootout.generated';
import { recording as teamEliminated } from './recordings/team-eliminated.generated';
import { recording as twoLiveMatches } from './recordings/two-live-matches.generated';

const RECORDINGS: Record<Checkpoint, Recording> = {
  'before-opening': beforeOpening,
  'last-group-matchday': lastGroupMatchday,
  'two-live-matches': twoLiveMatches,
  'penalty-shootout': penaltyShootout,
  'knockout-added-time': knockoutAddedTime,
  'team-eliminated': teamEliminated,
  'after-final': afterFinal,
};

/** Returns a copy that the caller may change. */
export function loadRecording(checkpoint: Checkpoint): Recording {
  return JSON.parse(JSON.stringify(RECORDINGS[checkpoint]));
}
