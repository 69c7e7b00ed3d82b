import type { Journey } from '@/lib/api/types';

import type { JourneyStage, JourneyStep, ProjectedRoute } from './types';

export interface JourneySection extends JourneyStage {
  steps: JourneyStep[];
}

export function isStageReached(state: JourneyStage['state']): boolean {
  return state !== 'UPCOMING' && state !== 'UNREACHED';
}

/** The route of `chosenRank`; otherwise the current one, or the best that is still possible. */
export function selectRoute(
  routes: readonly ProjectedRoute[],
  chosenRank: number | undefined,
): ProjectedRoute | undefined {
  return (
    routes.find((route) => route.groupRank === chosenRank) ??
    routes.find((route) => route.isCurrent) ??
    routes.find((route) => route.isPossible) ??
    routes[0]
  );
}

/** One section per stage. For a losing semi-finalist, the third-place match replaces the final. */
export function listSections(
  journey: Journey,
  route: ProjectedRoute | undefined,
): JourneySection[] {
  const steps = [...journey.steps, ...(route?.steps ?? [])];
  const thirdPlaceStep = steps.find((step) => step.stage === 'THIRD');
  return journey.stages.map(({ stage, state }) => {
    if (stage !== 'FINAL' || !thirdPlaceStep) {
      return { stage, state, steps: steps.filter((step) => step.stage === stage) };
    }
    const playedState = thirdPlaceStep.outcome === 'WIN' ? 'PASSED' : 'ELIMINATED';
    return {
      stage: 'THIRD',
      state: thirdPlaceStep.outcome ? playedState : 'CURRENT',
      steps: [thirdPlaceStep],
    };
  });
}
