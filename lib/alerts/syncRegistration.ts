import { DAY_MS } from '@/constants/durations';
import type { ApiClient } from '@/lib/api/ApiClient';
import type { StateStore } from '@/lib/storage/StateStore';

import { deleteDevice, registerDevice, updateDevice } from './deviceRequests';
import {
  isSameRegistration,
  type Registration,
  type RegistrationState,
  storedRegistrationState,
} from './registration';

/**
 * Renewal restores a registration that the server dropped. It is daily and not per launch, because
 * a goal alert makes every fan launch the app in the same second.
 */
export const RENEWAL_INTERVAL_MS = DAY_MS;

/** Makes the server hold `registration`, or nothing when it is null. Calls must not overlap. */
export async function syncRegistration(
  api: ApiClient,
  stateStore: StateStore,
  registration: Registration | null,
): Promise<void> {
  const state = stateStore.getValue(storedRegistrationState);
  const saveState = (nextState: RegistrationState | null) =>
    stateStore.updateValue(storedRegistrationState, () => nextState);

  if (registration === null) {
    if (state === null) return;
    await saveState({ ...state, confirmedAt: null });
    await deleteDevice(api, state.credentials, state.registration);
    await saveState(null);
    return;
  }

  if (state && isConfirmed(state, registration)) return;
  // Saved before the request, because the server may apply a request whose response is lost.
  await saveState({ registration, credentials: state?.credentials ?? null, confirmedAt: null });
  const credentials = state?.credentials
    ? await updateDevice(api, state.credentials, registration)
    : await registerDevice(api, registration);
  await saveState({ registration, credentials, confirmedAt: Date.now() });
}

function isConfirmed(state: RegistrationState, registration: Registration): boolean {
  return (
    state.confirmedAt !== null &&
    Date.now() - state.confirmedAt < RENEWAL_INTERVAL_MS &&
    isSameRegistration(state.registration, registration)
  );
}
