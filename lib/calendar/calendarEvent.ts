export interface CalendarEventDetails {
  title: string;
  location: string;
  notes: string;
  startMs: number;
  endMs: number;
}

export interface CalendarEvent extends CalendarEventDetails {
  id: string;
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}
