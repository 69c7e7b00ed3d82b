import { type InferType, number, object, type ObjectSchema, string } from 'yup';

import { booleanField, createEnumField, integerField, textField } from '@/lib/api/schemas/fields';
import type { ApiSchemas } from '@/lib/api/types';
import { ALERT_SCOPES, type Settings, SPOILER_DELAYS_SECONDS } from '@/lib/storage/settings';
import type { StoredValue } from '@/lib/storage/StateStore';

export type Registration = ApiSchemas['DeviceRequest'];
export type Credentials = ApiSchemas['DeviceCredentials'];

export const ALERT_TOGGLES = ['notifyKickoff', 'notifyGoals', 'notifyVar'] as const;
export type AlertToggle = (typeof ALERT_TOGGLES)[number];

const registrationSchema: ObjectSchema<Registration> = object({
  token: string().required(),
  platform: createEnumField(['IOS', 'ANDROID']),
  teamId: integerField,
  scope: createEnumField(ALERT_SCOPES),
  notifyKickoff: booleanField,
  notifyGoals: booleanField,
  notifyVar: booleanField,
  spoilerDelaySeconds: number<Registration['spoilerDelaySeconds']>()
    .oneOf(SPOILER_DELAYS_SECONDS)
    .required(),
});

export const credentialsSchema: ObjectSchema<Credentials> = object({
  access: textField,
  refresh: textField,
});

const registrationStateSchema = object({
  /** The last registration that was sent. The server may hold it even if no response arrived. */
  registration: registrationSchema,
  credentials: credentialsSchema.nullable(),
  /** When the server confirmed `registration`, in epoch milliseconds. */
  confirmedAt: integerField.nullable(),
});

export type RegistrationState = InferType<typeof registrationStateSchema>;

export const storedRegistrationState: StoredValue<RegistrationState | null> = {
  name: 'registration',
  schema: registrationStateSchema.nullable(),
  defaultValue: null,
};

export function hasEnabledAlert(settings: Settings): boolean {
  return ALERT_TOGGLES.some((toggle) => settings[toggle]);
}

/** Returns null until the system has issued a push token. */
export function createRegistration(
  { pushToken, scope, notifyKickoff, notifyGoals, notifyVar, spoilerDelaySeconds }: Settings,
  teamId: number,
  platform: Registration['platform'],
): Registration | null {
  if (pushToken === null) return null;
  const toggles = { notifyKickoff, notifyGoals, notifyVar };
  return { token: pushToken, platform, teamId, scope, spoilerDelaySeconds, ...toggles };
}

export function isSameRegistration(first: Registration, second: Registration): boolean {
  const secondValues: Record<string, unknown> = second;
  return Object.entries(first).every(([field, value]) => secondValues[field] === value);
}
