import { string } from 'yup';

import { booleanField, createListField } from '@/lib/api/schemas/fields';
import type { StoredValue } from '@/lib/storage/StateStore';

/** A duplicate arrives within an alert's ten-minute lifetime, in which far fewer are sent. */
export const MAX_SEEN_EVENT_COUNT = 200;

export const storedSeenEventIds: StoredValue<string[]> = {
  name: 'seenEventIds',
  schema: createListField(string().required()),
  defaultValue: [],
};

/** Whether the fan has dismissed the offer on Home or has turned an alert on. */
export const storedIsOfferAnswered: StoredValue<boolean> = {
  name: 'isAlertsOfferAnswered',
  schema: booleanField,
  defaultValue: false,
};

export function appendSeenEventId(seenEventIds: string[], eventId: string): string[] {
  return [...seenEventIds, eventId].slice(-MAX_SEEN_EVENT_COUNT);
}
