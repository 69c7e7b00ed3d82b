import { createSquadResource } from '@/lib/squad/squadResource';

it('conceals only the goals of a live match during the spoiler delay', () => {
  const scorer = { id: 9, goals: 2, goalEvents: [{ matchId: 1 }, { matchId: 2 }] };

  const squad = createSquadResource(1).conceal([scorer], [{ id: 2 }]);

  expect(squad).toEqual([{ id: 9, goals: 1, goalEvents: [{ matchId: 1 }] }]);
});
