import type { Checkpoint } from '@/dev/stack/checkpoints';
import { loadRecording } from '@/dev/backendStub/loadRecording';
import { listFixtureEvents, parseMatchMarker } from '@/lib/calendar/fixtureEvents';
import { indexTournament } from '@/lib/team/indexTournament';
import { TEAM_IDS } from '@/tests/support/teamIds';

function loadTournament(checkpoint: Checkpoint) {
  return indexTournament(loadRecording(checkpoint).tournament);
}

function listMatchIds(checkpoint: Checkpoint, teamId: number) {
  return listFixtureEvents(loadTournament(checkpoint), teamId).map(({ matchId }) => matchId);
}

describe('listFixtureEvents', () => {
  it('gives a two-hour event at the venue', () => {
    const [{ details }] = listFixtureEvents(loadTournament('before-opening'), TEAM_IDS.spain);

    expect(details).toMatchObject({
      title: 'Spain v Cape Verde',
      location: 'Atlanta Stadium, Atlanta',
      startMs: Date.parse('2026-06-15T16:00:00Z'),
      endMs: Date.parse('2026-06-15T18:00:00Z'),
    });
  });

  it('marks each event with its match id', () => {
    const fixtures = listFixtureEvents(loadTournament('before-opening'), TEAM_IDS.brazil);

    expect(fixtures.map(({ details }) => parseMatchMarker(details.notes))).toEqual([7, 29, 49]);
  });

  it('omits a knockout match until the opponent is known', () => {
    expect(listMatchIds('last-group-matchday', TEAM_IDS.spain)).not.toContain(84);
    expect(listMatchIds('penalty-shootout', TEAM_IDS.spain)).toContain(84);
  });

  it('includes the third-place match of a losing semi-finalist', () => {
    expect(listMatchIds('after-final', TEAM_IDS.england)).toContain(103);
  });

  it('says in the title that a match is postponed', () => {
    const tournament = loadTournament('before-opening');
    Object.assign(tournament.findMatch(7), { status: 'POSTPONED' });

    const [{ details }] = listFixtureEvents(tournament, TEAM_IDS.brazil);

    expect(details.title).toBe('Postponed: Brazil v Morocco');
  });
});
