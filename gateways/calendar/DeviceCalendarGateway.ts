import {
  AlarmMethod,
  EntityTypes,
  getCalendarPermissions,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  type ExpoCalendar,
  type ExpoCalendarEvent,
  type ModifiableEventProperties,
} from 'expo-calendar';
import { Platform } from 'react-native';

import type { CalendarEvent, CalendarEventDetails, TimeRange } from '@/lib/calendar/calendarEvent';

import type { CalendarGateway } from './CalendarGateway';

export class DeviceCalendarGateway implements CalendarGateway {
  async hasPermission(): Promise<boolean> {
    return (await getCalendarPermissions()).granted;
  }

  /** Requests full access: write-only access on iOS cannot read back the events to update them. */
  async requestPermission(): Promise<boolean> {
    return (await requestCalendarPermissions()).granted;
  }

  async listEvents(range: TimeRange): Promise<CalendarEvent[]> {
    return (await listNativeEvents(range)).map(toCalendarEvent);
  }

  async createEvent(details: CalendarEventDetails, alarmLeadMinutes: number): Promise<string> {
    const calendar = await selectTargetCalendar();
    const nativeEvent = await calendar.createEvent({
      ...toNativeDetails(details),
      alarms: [{ relativeOffset: -alarmLeadMinutes, method: AlarmMethod.ALERT }],
    });
    return nativeEvent.id;
  }

  async updateEvent(event: CalendarEvent, details: CalendarEventDetails): Promise<void> {
    const nativeEvent = await findNativeEvent(event);
    await nativeEvent?.update(toNativeDetails(details));
  }

  async deleteEvent(event: CalendarEvent): Promise<void> {
    const nativeEvent = await findNativeEvent(event);
    await nativeEvent?.delete();
  }
}

async function listWritableCalendars(): Promise<ExpoCalendar[]> {
  // Without the entity type, iOS also requires the reminders permission.
  const calendars = await getCalendars(EntityTypes.EVENT);
  // Android never lists the events of a hidden calendar. iOS does not report `isVisible`.
  return calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );
}

async function selectTargetCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();

  const calendars = await listWritableCalendars();
  const calendar = calendars.find(({ isPrimary }) => isPrimary) ?? calendars[0];
  if (!calendar) throw new Error('The device has no visible calendar that allows modifications');
  return calendar;
}

/** Lists per calendar: events from the top-level `listEvents` lack the JavaScript `update`. */
async function listNativeEvents({ startMs, endMs }: TimeRange): Promise<ExpoCalendarEvent[]> {
  const calendars = await listWritableCalendars();
  const eventsByCalendar = await Promise.all(
    calendars.map((calendar) => calendar.listEvents(new Date(startMs), new Date(endMs))),
  );
  return eventsByCalendar.flat();
}

/**
 * Avoids `ExpoCalendarEvent.get`: on iOS it throws for a deleted event, and it looks up an
 * `eventIdentifier` although `id` holds a `calendarItemIdentifier`.
 */
async function findNativeEvent(event: CalendarEvent): Promise<ExpoCalendarEvent | undefined> {
  return (await listNativeEvents(event)).find(({ id }) => id === event.id);
}

function toCalendarEvent(nativeEvent: ExpoCalendarEvent): CalendarEvent {
  // Both platforms return null for an empty text field, whatever the declared type.
  return {
    id: nativeEvent.id,
    title: nativeEvent.title ?? '',
    location: nativeEvent.location ?? '',
    notes: nativeEvent.notes ?? '',
    startMs: new Date(nativeEvent.startDate).getTime(),
    endMs: new Date(nativeEvent.endDate).getTime(),
  };
}

function toNativeDetails(details: CalendarEventDetails): Partial<ModifiableEventProperties> {
  return {
    title: details.title,
    location: details.location,
    notes: details.notes,
    startDate: new Date(details.startMs),
    endDate: new Date(details.endMs),
    // An event without a zone floats on iOS: it keeps its wall-clock time when the fan travels.
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}
