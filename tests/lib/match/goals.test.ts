import { listScorerLines } from '@/lib/match/goals';
import { createEvent, HOME_TEAM_ID } from '@/tests/support/matchFactory';

describe('listScorerLines', () => {
  it("joins a scorer's goals on one line", () => {
    const events = [createEvent(), createEvent({ minute: 90, extra: 2, type: 'PENALTY_GOAL' })];
    expect(listScorerLines(events, HOME_TEAM_ID)).toEqual(["Casemiro 10', 90+2' (pen)"]);
  });

  it('leaves out cancelled goals and shoot-out kicks', () => {
    const events = [createEvent({ isCancelled: true }), createEvent({ type: 'SHOOTOUT_GOAL' })];
    expect(listScorerLines(events, HOME_TEAM_ID)).toEqual([]);
  });
});
