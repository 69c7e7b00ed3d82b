import { fireEvent, screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { FakeCalendarGateway } from '@/dev/fakes/FakeCalendarGateway';
import { advanceTime, leaveAndReturn, pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';
import { uninstallApp } from '@/tests/support/uninstallApp';

const BRAZIL_TITLES = ['Brazil v Morocco', 'Brazil v Haiti', 'Scotland v Brazil'];
const SPAIN_TITLES = ['Spain v Cape Verde', 'Spain v Saudi Arabia', 'Uruguay v Spain'];
const OWN_EVENT = {
  title: 'Brazil v Morocco at the pub',
  location: '',
  notes: '',
  startMs: Date.parse('2026-06-13T22:00:00Z'),
  endMs: Date.parse('2026-06-14T00:00:00Z'),
};

let calendar: FakeCalendarGateway;

beforeEach(() => {
  calendar = new FakeCalendarGateway();
});

function startApp() {
  const backend = createBackendStub({ checkpoint: 'before-opening' });
  return renderApp({ teamId: TEAM_IDS.brazil, backend, gateways: { calendar } });
}

async function startSyncedApp() {
  const app = await startApp();
  await pressButton('Add to calendar');
  return app;
}

async function listTitles() {
  return (await calendar.getAllEvents()).map(({ title }) => title);
}

async function deleteFirstEvent() {
  await calendar.deleteEvent((await calendar.getAllEvents())[0]);
}

async function followSpain() {
  await pressButton('Settings');
  await pressButton(/Follow another team/);
  await pressButton('Spain');
}

async function stopSyncing() {
  await pressButton('Settings');
  await pressButton(/^Stop syncing/);
  await pressButton('Stop and remove');
}

describe('explicit sync', () => {
  it('adds each fixture with a 15-minute alarm, and confirms it', async () => {
    await startSyncedApp();

    expect(await calendar.getAllEvents()).toMatchObject(
      BRAZIL_TITLES.map((title) => ({ title, alarmLeadMinutes: 15 })),
    );
    expect(screen.getByText('3 matches in your calendar')).toBeOnTheScreen();
  });

  it('creates one event per fixture on a double tap', async () => {
    await startApp();
    await pressButton('Settings');
    const row = screen.getByRole('button', { name: /^Sync fixtures/ });

    fireEvent.press(row);
    fireEvent.press(row);
    await advanceTime();

    expect(await listTitles()).toEqual(BRAZIL_TITLES);
  });

  it('leaves one event per fixture after a reinstall and a deleted event', async () => {
    await startSyncedApp();
    await uninstallApp();
    await deleteFirstEvent();

    await startSyncedApp();

    expect(await listTitles()).toEqual(BRAZIL_TITLES);
  });

  it('restores an event that the fan deleted', async () => {
    await startSyncedApp();
    await deleteFirstEvent();
    await leaveAndReturn();

    await pressButton('In your calendar');

    expect(await listTitles()).toEqual(BRAZIL_TITLES);
  });

  it('links to the system settings when the permission is denied', async () => {
    calendar.allowsPermission = false;
    const { gateways } = await startSyncedApp();
    expect(screen.getByText('Calendar access is off')).toBeOnTheScreen();

    await pressButton('Open settings');

    expect(gateways.browser.systemSettingsOpenCount).toBe(1);
    expect(await listTitles()).toEqual([]);
  });

  it('shows a failure and stays off when the calendar cannot be written', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    calendar.isWritable = false;

    await startSyncedApp();

    expect(screen.getByText(/^Couldn’t update your calendar/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add to calendar' })).toBeOnTheScreen();
  });
});

describe('automatic sync', () => {
  it('neither asks for the permission nor adds events before the first explicit sync', async () => {
    await startApp();

    expect(await calendar.hasPermission()).toBe(false);
    expect(await listTitles()).toEqual([]);
  });

  it('adds a knockout fixture once its pairing is known', async () => {
    const { backend, emitLive } = await startSyncedApp();

    backend.updateMatch(76, { homeTeamId: TEAM_IDS.brazil, awayTeamId: 22 });
    await emitLive();

    expect(await listTitles()).toEqual([...BRAZIL_TITLES, 'Brazil v Japan']);
  });

  it('moves the event when a kick-off moves by an hour', async () => {
    const { backend, emitLive } = await startSyncedApp();
    const [event, ...otherEvents] = await calendar.getAllEvents();

    backend.updateMatch(7, { kickoffUtc: '2026-06-13T23:00:00Z' });
    await emitLive();

    const startMs = Date.parse('2026-06-13T23:00:00Z');
    const endMs = Date.parse('2026-06-14T01:00:00Z');
    expect(await calendar.getAllEvents()).toEqual([{ ...event, startMs, endMs }, ...otherEvents]);
  });

  it('leaves a deleted event deleted, and no longer counts it', async () => {
    const { restartApp } = await startSyncedApp();
    await deleteFirstEvent();

    await restartApp();
    await pressButton('Settings');

    expect(await listTitles()).toEqual(BRAZIL_TITLES.slice(1));
    expect(screen.getByText('2 matches in your calendar')).toBeOnTheScreen();
  });

  it('says in Settings that it is paused once the permission is revoked', async () => {
    await startSyncedApp();
    await pressButton('Settings');

    calendar.allowsPermission = false;
    await leaveAndReturn();

    expect(screen.getByText('Paused: calendar access is off')).toBeOnTheScreen();
  });
});

describe('following another team', () => {
  it('asks nothing while syncing is off', async () => {
    await startApp();

    await followSpain();

    expect(screen.queryByText('Update your calendar?')).toBeNull();
  });

  it('replaces the events when the fan agrees', async () => {
    await startSyncedApp();
    await followSpain();

    await pressButton('Replace matches');

    expect(await listTitles()).toEqual(SPAIN_TITLES);
  });

  it('keeps the events when the fan declines', async () => {
    const { restartApp } = await startSyncedApp();
    await followSpain();

    await pressButton('Keep Brazil');
    await restartApp();

    expect(await listTitles()).toEqual(BRAZIL_TITLES);
    expect(screen.queryByText('Update your calendar?')).toBeNull();
  });

  it('asks again before a later sync replaces kept events', async () => {
    await startSyncedApp();
    await followSpain();
    await pressButton('Keep Brazil');

    await pressButton('Add to calendar');

    expect(screen.getByText('Update your calendar?')).toBeOnTheScreen();
    expect(await listTitles()).toEqual(BRAZIL_TITLES);
  });
});

describe('stopping', () => {
  it("removes the synced events and none of the fan's own", async () => {
    await calendar.createEvent(OWN_EVENT, 0);
    await startSyncedApp();

    await stopSyncing();

    expect(await listTitles()).toEqual([OWN_EVENT.title]);
  });

  it('ends the automatic sync', async () => {
    const { backend, emitLive } = await startSyncedApp();
    await stopSyncing();

    backend.updateMatch(76, { homeTeamId: TEAM_IDS.brazil, awayTeamId: 22 });
    await emitLive();

    expect(await listTitles()).toEqual([]);
  });
});
