import { useCallback } from 'react';

import { type Settings, storedSettings } from '@/lib/storage/settings';

import { useStoredValue } from './useStoredValue';

export function useSettings(): {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => void;
} {
  const [settings, updateValue] = useStoredValue(storedSettings);
  const updateSettings = useCallback(
    (changes: Partial<Settings>) => void updateValue((current) => ({ ...current, ...changes })),
    [updateValue],
  );
  return { settings, updateSettings };
}
