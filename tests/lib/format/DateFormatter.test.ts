import { DateFormatter } from '@/lib/format/DateFormatter';

const KICKOFF = '2026-06-21T04:00:00Z';

function createFormatter(timeZone: string, is24Hour = true) {
  return new DateFormatter({ timeZone, is24Hour });
}

it.each([
  ['America/Los_Angeles', 'Sat 20 June 21:00'],
  ['Europe/Berlin', 'Sun 21 June 06:00'],
  ['Asia/Kathmandu', 'Sun 21 June 09:45'],
])('formats a June kick-off viewed in January in %s', (timeZone, expected) => {
  const januaryMs = Date.parse('2026-01-10T12:00:00Z');
  expect(createFormatter(timeZone).formatDayAndTime(KICKOFF, januaryMs)).toBe(expected);
});

it('follows the 12-hour setting', () => {
  expect(createFormatter('America/Los_Angeles', false).formatTime(KICKOFF)).toMatch(/^9:00\sPM$/);
});

it('writes midnight as 00:00', () => {
  expect(createFormatter('America/New_York').formatTime(KICKOFF)).toBe('00:00');
});

it.each([
  ['2026-06-21T22:01:00Z', 'Yesterday'],
  ['2026-06-20T22:01:00Z', 'Today'],
  ['2026-06-20T21:59:00Z', 'Tomorrow'],
  ['2026-06-23T12:00:00Z', undefined],
])('names the day by the local calendar at %s', (now, expected) => {
  const formatter = createFormatter('Europe/Berlin');
  expect(formatter.getRelativeDayName(KICKOFF, Date.parse(now))).toBe(expected);
});
