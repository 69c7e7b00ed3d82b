import type { CalendarEvent, CalendarEventDetails, TimeRange } from '@/lib/calendar/calendarEvent';

/** The phone's calendar. Every method except the two permission methods needs the permission. */
export interface CalendarGateway {
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<boolean>;
  /** Returns every event of the writable calendars that overlaps `range`. */
  listEvents(range: TimeRange): Promise<CalendarEvent[]>;
  /** Returns the id of the new event. */
  createEvent(details: CalendarEventDetails, alarmLeadMinutes: number): Promise<string>;
  /** Leaves the event's alarms as they are. */
  updateEvent(event: CalendarEvent, details: CalendarEventDetails): Promise<void>;
  deleteEvent(event: CalendarEvent): Promise<void>;
}
