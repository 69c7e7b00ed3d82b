import { describeMatchStatus, formatMatchStatus } from '@/lib/match/format';
import { createMatch } from '@/tests/support/matchFactory';

it.each([
  ["67'", { status: 'LIVE_2H', elapsed: 67, extra: 0 }],
  ["45+2'", { status: 'LIVE_1H', elapsed: 45, extra: 2 }],
  ["90+4'", { status: 'LIVE_2H', elapsed: 90, extra: 4 }],
  ["120+1'", { status: 'ET', elapsed: 120, extra: 1 }],
  ['Live', { status: 'LIVE_1H', elapsed: null }],
  ['HT', { status: 'HT', elapsed: 45, extra: 3 }],
  ['FT', { status: 'FT', elapsed: 90 }],
  ['AET', { status: 'FT', elapsed: 120 }],
  ['Pens 3 – 4', { status: 'FT', elapsed: 120, homePens: 3, awayPens: 4 }],
  ['Pens 0 – 1', { status: 'PEN', elapsed: 120, homePens: 0, awayPens: 1 }],
  ['Suspended', { status: 'SUSPENDED', elapsed: 45 }],
  ['Postponed', { status: 'POSTPONED' }],
])('formats the status as %s', (expected, fields) => {
  expect(formatMatchStatus(createMatch(fields))).toBe(expected);
});

it('describes added time in words', () => {
  const match = createMatch({ status: 'LIVE_2H', elapsed: 90, extra: 6 });
  expect(describeMatchStatus(match)).toBe('90 plus 6 minutes');
});
