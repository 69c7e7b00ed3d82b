import { DAY_MS } from '@/constants/durations';
import { commonStrings } from '@/constants/strings/common';

type Instant = string | number;

/** Formats instants (ISO strings or epoch milliseconds) in one time zone and hour cycle. */
export class DateFormatter {
  private readonly timeFormat: Intl.DateTimeFormat;
  private readonly dayFormat: Intl.DateTimeFormat;
  private readonly numericDayFormat: Intl.DateTimeFormat;

  constructor({ timeZone, is24Hour }: { timeZone: string; is24Hour: boolean }) {
    this.timeFormat = is24Hour
      ? new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit' })
      : new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', minute: '2-digit' });
    this.dayFormat = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      weekday: 'short',
      day: 'numeric',
      month: 'long',
    });
    this.numericDayFormat = new Intl.DateTimeFormat('en-GB', {
      timeZone,
      day: '2-digit',
      month: '2-digit',
      year: 'numeric',
    });
  }

  /** "18:00" or "6:00 PM". */
  formatTime(instant: Instant): string {
    return this.timeFormat.format(new Date(instant));
  }

  /** "Mon 29 June". */
  formatDay(instant: Instant): string {
    return this.dayFormat.format(new Date(instant)).replace(',', '');
  }

  /** The local calendar day, counted from the epoch. */
  getDayIndex(instant: Instant): number {
    const [day, month, year] = this.numericDayFormat.format(new Date(instant)).split('/');
    return Date.UTC(Number(year), Number(month) - 1, Number(day)) / DAY_MS;
  }

  /** "Yesterday", "Today" or "Tomorrow"; undefined for any other day. */
  getRelativeDayName(instant: Instant, nowMs: number): string | undefined {
    const dayOffset = this.getDayIndex(instant) - this.getDayIndex(nowMs);
    return [commonStrings.yesterday, commonStrings.today, commonStrings.tomorrow][dayOffset + 1];
  }

  /** "Tomorrow 18:00" or "Fri 10 July 20:00". */
  formatDayAndTime(instant: Instant, nowMs: number): string {
    const day = this.getRelativeDayName(instant, nowMs) ?? this.formatDay(instant);
    return `${day} ${this.formatTime(instant)}`;
  }
}
