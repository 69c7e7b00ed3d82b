import { formatResultHeading } from '@/lib/cards/resultHeading';

describe('formatResultHeading', () => {
  it.each([
    [{ status: 'FT', elapsed: 90 }, 'Full time'],
    [{ status: 'FT', elapsed: 120 }, 'After extra time'],
    [{ status: 'FT', elapsed: 120, homePens: 4 }, 'Penalties'],
    [{ status: 'HT', elapsed: 45 }, 'Half-time'],
    [{ status: 'LIVE_2H', elapsed: 90, extra: 4 }, "Live · 90+4'"],
    [{ status: 'LIVE_1H', elapsed: null }, 'Live'],
    [{ status: 'SUSPENDED', elapsed: 45 }, 'Suspended'],
  ])('words %j as %s', (state, expected) => {
    expect(formatResultHeading({ extra: null, homePens: null, ...state })).toBe(expected);
  });
});
