import { getSlotRoles } from '@/lib/lineup/pitchLayout';
import { serializeSelection } from '@/lib/lineup/storedLineups';

export const TEAM_ID = 1;

export function createPlayer(id, position) {
  return { id, position, teamId: TEAM_ID, name: `Player ${id}`, shortName: `P${id}`, number: id };
}

/** Players 1 to 11, each in the first position of the slot with that number. */
export function createSelection(formation = '4-3-3') {
  const players = getSlotRoles(formation).map((role, index) => createPlayer(index + 1, role[0]));
  return { formation, players };
}

export function createLineup(overrides = {}) {
  return {
    id: 'lineup-1',
    teamId: TEAM_ID,
    title: 'My XI',
    updatedAt: '2026-06-20T12:00:00Z',
    ...serializeSelection(createSelection()),
    ...overrides,
  };
}

export function createSheet(overrides = {}) {
  return {
    matchId: 1,
    teamId: TEAM_ID,
    formation: '4-3-3',
    captainPlayerId: null,
    starterPlayerIds: [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11],
    benchPlayerIds: [],
    publishedAt: '2026-06-20T18:00:00Z',
    ...overrides,
  };
}

export function listIds(players) {
  return players.map((player) => player?.id ?? null);
}
