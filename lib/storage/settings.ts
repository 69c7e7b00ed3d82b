import { boolean, type InferType, mixed, number, object, string } from 'yup';

import type { StoredValue } from './StateStore';

export const THEME_PREFERENCES = ['LIGHT', 'DARK', 'SYSTEM'] as const;
export const ALERT_SCOPES = ['MY_TEAM', 'ALL'] as const;
export const SPOILER_DELAYS_SECONDS = [0, 30, 60, 120] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

function isStringRecord(value: unknown): value is Record<string, string> {
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).every((entry) => typeof entry === 'string')
  );
}

const settingsSchema = object({
  theme: string().oneOf(THEME_PREFERENCES).default('SYSTEM'),
  notifyKickoff: boolean().default(false),
  notifyGoals: boolean().default(false),
  notifyVar: boolean().default(false),
  scope: string().oneOf(ALERT_SCOPES).default('MY_TEAM'),
  spoilerDelaySeconds: number<(typeof SPOILER_DELAYS_SECONDS)[number]>()
    .oneOf(SPOILER_DELAYS_SECONDS)
    .default(0),
  adsRemoved: boolean().default(false),
  trackingConsent: boolean().default(false),
  /** Calendar event id by match id. */
  calendarEventIds: mixed(isStringRecord).default(() => ({})),
  /** The nation whose fixtures are in the calendar; null while syncing is off. */
  calendarTeamId: number().integer().nullable().default(null),
  pushToken: string().nullable().default(null),
});

export type Settings = InferType<typeof settingsSchema>;

export const storedSettings: StoredValue<Settings> = {
  name: 'settings',
  schema: settingsSchema,
  defaultValue: settingsSchema.getDefault(),
};
