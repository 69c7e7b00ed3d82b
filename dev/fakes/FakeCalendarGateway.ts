import AsyncStorage from '@react-native-async-storage/async-storage';

import type { CalendarGateway } from '@/gateways/calendar/CalendarGateway';
import type { CalendarEvent, CalendarEventDetails, TimeRange } from '@/lib/calendar/calendarEvent';

export interface FakeCalendarEvent extends CalendarEvent {
  alarmLeadMinutes: number;
}

interface FakeCalendar {
  isPermissionGranted: boolean;
  createdEventCount: number;
  events: FakeCalendarEvent[];
}

const STORAGE_KEY = 'dev.calendar';
const EMPTY_CALENDAR: FakeCalendar = {
  isPermissionGranted: false,
  createdEventCount: 0,
  events: [],
};

/** A calendar stored outside the app's own keys, so that it outlives a restart and a reinstall. */
export class FakeCalendarGateway implements CalendarGateway {
  /** False denies the system prompt and revokes a permission that was granted before. */
  allowsPermission = true;
  /** False makes every write fail, as on a phone with no writable calendar. */
  isWritable = true;

  async hasPermission(): Promise<boolean> {
    return this.allowsPermission && (await readCalendar()).isPermissionGranted;
  }

  async requestPermission(): Promise<boolean> {
    await writeCalendar({ ...(await readCalendar()), isPermissionGranted: this.allowsPermission });
    return this.allowsPermission;
  }

  async listEvents({ startMs, endMs }: TimeRange): Promise<CalendarEvent[]> {
    if (!(await this.hasPermission())) throw new Error('The calendar permission is not granted');
    const events = await this.getAllEvents();
    return events.filter((event) => event.endMs > startMs && event.startMs < endMs);
  }

  async createEvent(details: CalendarEventDetails, alarmLeadMinutes: number): Promise<string> {
    const calendar = await this.readWritableCalendar();
    const createdEventCount = calendar.createdEventCount + 1;
    const event = { ...details, alarmLeadMinutes, id: `event-${createdEventCount}` };
    await writeCalendar({ ...calendar, createdEventCount, events: [...calendar.events, event] });
    return event.id;
  }

  async updateEvent({ id }: CalendarEvent, details: CalendarEventDetails): Promise<void> {
    const calendar = await this.readWritableCalendar();
    const events = calendar.events.map((event) =>
      event.id === id ? { ...event, ...details } : event,
    );
    await writeCalendar({ ...calendar, events });
  }

  async deleteEvent({ id }: CalendarEvent): Promise<void> {
    const calendar = await this.readWritableCalendar();
    await writeCalendar({
      ...calendar,
      events: calendar.events.filter((event) => event.id !== id),
    });
  }

  /** Returns what the phone's calendar app would show, in order of start time. */
  async getAllEvents(): Promise<FakeCalendarEvent[]> {
    const { events } = await readCalendar();
    return [...events].sort((left, right) => left.startMs - right.startMs);
  }

  private async readWritableCalendar(): Promise<FakeCalendar> {
    if (!this.isWritable) throw new Error('isWritable is false');
    return readCalendar();
  }
}

async function readCalendar(): Promise<FakeCalendar> {
  const json = await AsyncStorage.getItem(STORAGE_KEY);
  return json === null ? EMPTY_CALENDAR : JSON.parse(json);
}

async function writeCalendar(calendar: FakeCalendar): Promise<void> {
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(calendar));
}
