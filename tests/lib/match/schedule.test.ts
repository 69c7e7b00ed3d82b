import { loadRecording } from '@/dev/backendStub/loadRecording';
import { DateFormatter } from '@/lib/format/DateFormatter';
import { findOpeningDay, groupMatchesByDay } from '@/lib/match/schedule';
import { createMatch } from '@/tests/support/matchFactory';

it.each(['America/Los_Angeles', 'Asia/Kathmandu'])('lists each match once in %s', (timeZone) => {
  const { matches } = loadRecording('before-opening').tournament;
  const days = groupMatchesByDay(matches, new DateFormatter({ timeZone, is24Hour: true }));
  expect(days.flatMap((day) => day.matches)).toEqual(matches);
});

it.each([
  ['today', 12, 'FT', 12],
  ['the next day with matches on a rest day', 11, 'FT', 12],
  ['the last day after the tournament', 30, 'FT', 14],
  ['an earlier day whose match is still on', 11, 'LIVE_2H', 10],
])('opens at %s', (_, todayIndex, firstStatus, expectedDayIndex) => {
  const days = [
    { dayIndex: 10, matches: [createMatch({ status: firstStatus })] },
    { dayIndex: 12, matches: [createMatch()] },
    { dayIndex: 14, matches: [createMatch()] },
  ];
  expect(findOpeningDay(days, todayIndex)?.dayIndex).toBe(expectedDayIndex);
});
