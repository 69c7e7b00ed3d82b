import { formatStepCaption } from '@/lib/cards/formatStepCaption';
import { createMatch } from '@/tests/support/matchFactory';

it.each([
  [{ status: 'SCHEDULED' }, 'ROUND OF 32'],
  [{ status: 'FT', elapsed: 90 }, 'ROUND OF 32'],
  [{ status: 'FT', elapsed: 120 }, 'ROUND OF 32 · AET'],
  [{ status: 'FT', elapsed: 120, homePens: 3, awayPens: 4 }, 'ROUND OF 32 · PENS 3 – 4'],
  [{ status: 'LIVE_1H', elapsed: 27, stage: 'GROUP', group: 'J' }, "GROUP J · 27'"],
  [{ status: 'POSTPONED' }, 'ROUND OF 32 · POSTPONED'],
] as const)('formats %j as %s', (overrides, expectedCaption) => {
  expect(formatStepCaption(createMatch(overrides))).toBe(expectedCaption);
});
