import type { Journey } from '@/lib/api/types';

import type { JourneyStep } from './types';

/** The matches that the team has played or is certain to play. */
export function listConfirmedSteps({ steps }: Journey): JourneyStep[] {
  return steps.filter(({ stage, state }) => stage === 'GROUP' || state !== 'FUTURE');
}
