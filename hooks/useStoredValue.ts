import { useCallback, useSyncExternalStore } from 'react';

import { commonStrings } from '@/constants/strings/common';
import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { StoredValue } from '@/lib/storage/StateStore';

/** Resolves to whether the value reached storage. A failure has already shown its toast. */
type UpdateStoredValue<Value> = (update: (current: Value) => Value) => Promise<boolean>;

export function useStoredValue<Value>(
  definition: StoredValue<Value>,
): [Value, UpdateStoredValue<Value>] {
  const { stateStore } = useServices();
  const showToast = useShowToast();
  const value = useSyncExternalStore(stateStore.subscribe, () => stateStore.getValue(definition));

  const updateValue = useCallback<UpdateStoredValue<Value>>(
    async (update) => {
      try {
        await stateStore.updateValue(definition, update);
        return true;
      } catch (error) {
        console.warn(`Cannot store value "${definition.name}": ${String(error)}`);
        showToast(commonStrings.saveFailed);
        return false;
      }
    },
    [stateStore, definition, showToast],
  );

  return [value, updateValue];
}
