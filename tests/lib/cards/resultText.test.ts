import { formatResultHeading, formatShootout } from '@/lib/cards/resultText';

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

describe('formatShootout', () => {
  it.each([
    [{ homePens: null, awayPens: null, winnerTeamId: 1 }, null],
    [{ homePens: 1, awayPens: 2, winnerTeamId: null }, 'Shoot-out: 1 – 2'],
    [{ homePens: 5, awayPens: 4, winnerTeamId: 1 }, 'Germany win 5 – 4 on penalties'],
    [{ homePens: 3, awayPens: 4, winnerTeamId: 2 }, 'Paraguay win 4 – 3 on penalties'],
  ])('words %j as %s', (state, expected) => {
    expect(formatShootout({ homeTeamId: 1, ...state }, 'Germany', 'Paraguay')).toBe(expected);
  });
});
