import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { detectGoal, type ScoredGoal } from '@/lib/match/detectGoal';
import { liveResource } from '@/lib/sync/resources';

const CELEBRATION_MS = 4_000;
/** After a longer gap, a higher score is a goal that the fan missed, not one being scored. */
const MAX_RESPONSE_GAP_MS = 45_000;

/** A goal for a few seconds after a live score rises, with a haptic. */
export function useRecentGoal(isEnabled: boolean): ScoredGoal | undefined {
  const { responseStore } = useServices();
  const [goal, setGoal] = useState<ScoredGoal>();

  useEffect(() => {
    if (!isEnabled) return;
    let previous = responseStore.getDisplayed(liveResource);
    // The response restored from the cache is not a baseline: nothing has been received yet.
    let isBaselineValid = responseStore.getReceived(liveResource) !== undefined;
    return responseStore.subscribe(() => {
      const next = responseStore.getDisplayed(liveResource);
      if (!next || next === previous) return;
      const isContinuous =
        isBaselineValid && next.receivedAtMs - (previous?.receivedAtMs ?? 0) < MAX_RESPONSE_GAP_MS;
      const scoredGoal = detectGoal(previous?.value.matches ?? [], next.value.matches);
      if (isContinuous && scoredGoal) {
        setGoal(scoredGoal);
        void notificationAsync(NotificationFeedbackType.Success);
      }
      previous = next;
      isBaselineValid = responseStore.getReceived(liveResource) !== undefined;
    });
  }, [isEnabled, responseStore]);

  useEffect(() => {
    if (!goal) return;
    const timeoutId = setTimeout(() => setGoal(undefined), CELEBRATION_MS);
    return () => clearTimeout(timeoutId);
  }, [goal]);

  return goal;
}
