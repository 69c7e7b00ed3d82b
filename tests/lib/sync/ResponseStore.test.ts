import AsyncStorage from '@react-native-async-storage/async-storage';

import { DAY_MS } from '@/constants/durations';
import { loadRecording } from '@/dev/backendStub/loadRecording';
import { createMatchDetailResource, liveResource, tournamentResource } from '@/lib/sync/resources';
import { ResponseStore } from '@/lib/sync/ResponseStore';
import { createEvent, createMatch } from '@/tests/support/matchFactory';

const DELAY_MS = 30_000;

function createLive(homeGoals: number, { version = 1, revision = homeGoals + 1 } = {}) {
  const match = createMatch({ status: 'LIVE_1H', homeGoals, awayGoals: 0, revision });
  return { version, sourceStaleSince: null, matches: [match] };
}

function createDetail(match) {
  return { match, events: [createEvent()], stats: [], lineups: [] };
}

function getDisplayedGoals(store: ResponseStore) {
  return store.getDisplayed(liveResource)?.value.matches[0]?.homeGoals;
}

describe('ordering', () => {
  it.each([
    ['version', { version: 1, revision: 9 }],
    ['revision', { version: 2, revision: 1 }],
  ])('keeps the newer score when an older %s arrives', async (_, olderNumbers) => {
    const store = new ResponseStore(AsyncStorage);
    await store.receive(liveResource, createLive(1, { version: 2, revision: 5 }));
    await store.receive(liveResource, createLive(0, olderNumbers));
    expect(getDisplayedGoals(store)).toBe(1);
  });

  it('keeps a cached snapshot that is newer than the response', async () => {
    const { tournament } = loadRecording('before-opening');
    await new ResponseStore(AsyncStorage).receive(tournamentResource, tournament);
    const store = new ResponseStore(AsyncStorage);

    await store.receive(tournamentResource, { ...tournament, version: tournament.version - 1 });

    expect(store.getDisplayed(tournamentResource)?.value.version).toBe(tournament.version);
  });

  it('keeps the newer match detail', async () => {
    const store = new ResponseStore(AsyncStorage);
    const resource = createMatchDetailResource(76);
    await store.receive(resource, createDetail(createMatch({ revision: 5 })));
    await store.receive(resource, createDetail(createMatch({ revision: 4 })));
    expect(store.getDisplayed(resource)?.value.match.revision).toBe(5);
  });
});

it('holds back the final whistle of a match that the delay has not shown yet', async () => {
  jest.useFakeTimers();
  const store = new ResponseStore(AsyncStorage);
  store.delayQueue.setDelay(DELAY_MS);
  await store.receive(liveResource, createLive(1));

  await store.receive(liveResource, { version: 2, sourceStaleSince: null, matches: [] });

  expect(store.getDisplayed(liveResource)).toBeUndefined();
});

describe('with a spoiler delay and a live match', () => {
  let store: ResponseStore;

  beforeEach(async () => {
    jest.useFakeTimers();
    store = new ResponseStore(AsyncStorage);
    await store.receive(liveResource, createLive(0));
    store.delayQueue.setDelay(DELAY_MS);
  });

  it('applies each response the delay after it arrived', async () => {
    await store.receive(liveResource, createLive(1));
    jest.advanceTimersByTime(10_000);
    await store.receive(liveResource, createLive(2));

    const goalsOverTime = [19_999, 1, 9_999, 1].map((stepMs) => {
      jest.advanceTimersByTime(stepMs);
      return getDisplayedGoals(store);
    });

    expect(goalsOverTime).toEqual([0, 1, 1, 2]);
  });

  it('holds back the final whistle', async () => {
    await store.receive(liveResource, { version: 2, sourceStaleSince: null, matches: [] });
    expect(store.getDisplayed(liveResource)?.value.matches).toHaveLength(1);
  });

  it('does not hold back the end of a match that was last seen a day ago', async () => {
    jest.advanceTimersByTime(DAY_MS);
    await store.receive(liveResource, { version: 2, sourceStaleSince: null, matches: [] });
    expect(store.getDisplayed(liveResource)?.value.matches).toEqual([]);
  });

  it('keeps a held response out of the offline cache', async () => {
    await store.receive(liveResource, createLive(1));
    const restartedStore = new ResponseStore(AsyncStorage);
    await restartedStore.restore(liveResource);
    expect(getDisplayedGoals(restartedStore)).toBe(0);
  });

  it('shows the fixture without a score when it has no earlier detail', async () => {
    const resource = createMatchDetailResource(76);
    await store.receive(resource, createDetail(createLive(1).matches[0]));
    expect(store.getDisplayed(resource)?.value).toMatchObject({
      match: { homeGoals: null },
      events: [],
    });
  });

  it('does not hold back another match', async () => {
    const resource = createMatchDetailResource(1);
    await store.receive(resource, createDetail(createMatch({ id: 1, status: 'FT' })));
    expect(store.getDisplayed(resource)?.value.events).toHaveLength(1);
  });

  it('conceals the pairing of a later round, which the live match can decide', async () => {
    const resource = createMatchDetailResource(91);
    const match = createMatch({ id: 91, stage: 'R16', awayPlaceholder: 'Brazil or Norway' });

    await store.receive(resource, createDetail(match));

    expect(store.getDisplayed(resource)?.value.match).toMatchObject({
      homeTeamId: null,
      awayTeamId: null,
      awayPlaceholder: null,
    });
  });

  it('does not hold back a fixture of the same round', async () => {
    const resource = createMatchDetailResource(77);
    const match = createMatch({ id: 77, stage: 'R32' });

    await store.receive(resource, createDetail(match));

    expect(store.getDisplayed(resource)?.value.match).toEqual(match);
  });

  it("removes the live groups' tables and the projections from a first snapshot", async () => {
    await store.receive(tournamentResource, loadRecording('last-group-matchday').tournament);

    const { standings, projectedPairings } = store.getDisplayed(tournamentResource).value;

    expect([...new Set(standings.map(({ group }) => group))].join('')).toBe('ABCDEFGHIKL');
    expect(projectedPairings).toEqual([]);
  });

  it('shows no first snapshot that has the result of the live match', async () => {
    await store.receive(tournamentResource, loadRecording('after-final').tournament);
    expect(store.getDisplayed(tournamentResource)).toBeUndefined();
  });

  it('releases what it holds when the delay is turned off', async () => {
    await store.receive(liveResource, createLive(1));
    store.delayQueue.setDelay(0);
    expect(getDisplayedGoals(store)).toBe(1);
  });

  it('does not let a held response replace a later one that needed no delay', async () => {
    const resource = createMatchDetailResource(76);
    await store.receive(liveResource, { version: 2, sourceStaleSince: null, matches: [] });
    jest.advanceTimersByTime(DELAY_MS - 1);
    await store.receive(resource, createDetail(createMatch({ status: 'FT', revision: 5 })));
    jest.advanceTimersByTime(1);
    await store.receive(resource, createDetail(createMatch({ status: 'FT', revision: 6 })));

    jest.runAllTimers();

    expect(store.getDisplayed(resource)?.value.match.revision).toBe(6);
  });
});
