export const matchStrings = {
  stages: {
    GROUP: 'Group stage',
    R32: 'Round of 32',
    R16: 'Round of 16',
    QF: 'Quarter-final',
    SF: 'Semi-final',
    THIRD: 'Third-place match',
    FINAL: 'Final',
  },
  statuses: {
    SCHEDULED: { short: 'Not started', spoken: 'not started' },
    LIVE: { short: 'Live', spoken: 'live' },
    HT: { short: 'HT', spoken: 'half-time' },
    FT: { short: 'FT', spoken: 'full time' },
    AET: { short: 'AET', spoken: 'after extra time' },
    PEN: { short: 'Pens', spoken: 'penalties' },
    POSTPONED: { short: 'Postponed', spoken: 'postponed' },
    SUSPENDED: { short: 'Suspended', spoken: 'suspended' },
  },
  outcomes: {
    W: { short: 'W', spoken: 'won' },
    D: { short: 'D', spoken: 'drew' },
    L: { short: 'L', spoken: 'lost' },
  },
  groupName: (group: string) => `Group ${group}`,
  undecidedTeam: 'To be decided',
  spokenMinute: (minute: number, extra: number | null) =>
    extra ? `${minute} plus ${extra} minutes` : `${minute} minutes`,
  spokenFixture: (home: string, away: string) => `${home} versus ${away}`,
  openSquad: (teamName: string) => `${teamName} squad`,
};
