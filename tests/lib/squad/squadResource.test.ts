import AsyncStorage from '@react-native-async-storage/async-storage';

import { loadRecording } from '@/dev/backendStub/loadRecording';
import { createSquadResource } from '@/lib/squad/squadResource';
import { readCachedResponse, writeCachedResponse } from '@/lib/sync/responseCache';
import { createMatch } from '@/tests/support/matchFactory';
import { TEAM_IDS } from '@/tests/support/teamIds';

const EARLIER_MATCH_ID = 7;
const LIVE_MATCH_ID = 76;

const resource = createSquadResource(TEAM_IDS.brazil);
const [player] = loadRecording('last-group-matchday').squads[TEAM_IDS.brazil];

describe('during the spoiler delay', () => {
  function concealPlayer(overrides) {
    const liveMatch = createMatch({ id: LIVE_MATCH_ID, status: 'LIVE_1H' });
    return resource.conceal([{ ...player, ...overrides }], [liveMatch])[0];
  }

  it('excludes the goals of the live match', () => {
    const goalEvents = [{ matchId: EARLIER_MATCH_ID }, { matchId: LIVE_MATCH_ID }];

    expect(concealPlayer({ goals: 2, goalEvents })).toMatchObject({
      goals: 1,
      goalEvents: [{ matchId: EARLIER_MATCH_ID }],
    });
  });

  it.each(['appearances', 'assists', 'yellow', 'red'])(
    'excludes the live match from %s',
    (totalName) => {
      const matchIds = { ...player.matchIds, [totalName]: [EARLIER_MATCH_ID, LIVE_MATCH_ID] };

      expect(concealPlayer({ [totalName]: 2, matchIds })[totalName]).toBe(1);
    },
  );

  it('removes the rating', () => {
    expect(concealPlayer({ rating: 7.4 }).rating).toBeNull();
  });
});

it('reads a squad that was cached without matchIds', async () => {
  const cachedPlayer = { ...player, assists: 2, matchIds: undefined };
  await writeCachedResponse(AsyncStorage, resource, { value: [cachedPlayer], receivedAtMs: 1 });

  const response = await readCachedResponse(AsyncStorage, resource);

  expect(response?.value).toMatchObject([{ name: player.name, assists: 2 }]);
});
