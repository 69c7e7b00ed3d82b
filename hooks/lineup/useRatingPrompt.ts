import { useGateways } from '@/contexts/ServicesContext';
import { useStoredValue } from '@/hooks/useStoredValue';
import { storedHasRequestedRating } from '@/lib/lineup/storedLineups';

/** Returns a function that asks for a store rating, once per installation. */
export function useRatingPrompt(): () => void {
  const { share } = useGateways();
  const [hasRequestedRating, updateValue] = useStoredValue(storedHasRequestedRating);

  return () => {
    if (hasRequestedRating) return;
    void updateValue(() => true);
    share.requestRating().catch((error: unknown) => {
      console.warn(`Cannot request a rating: ${String(error)}`);
    });
  };
}
