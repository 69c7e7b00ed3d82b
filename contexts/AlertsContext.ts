import { createRequiredContext } from './createRequiredContext';

export interface AlertsState {
  /** Undefined until the system has answered for the first time. */
  hasPermission: boolean | undefined;
  requestPermission: () => Promise<boolean>;
  /** Whether the last attempt to bring the server up to date failed. It is retried. */
  hasSyncFailed: boolean;
}

export const [AlertsContext, useAlertsState] = createRequiredContext<AlertsState>('AlertsContext');
