import { pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

it('check 9: the calendar holds one event per fixture after two syncs', async () => {
  const { gateways } = await renderApp({ teamId: TEAM_IDS.brazil });
  await gateways.calendar.requestPermission();
  await pressButton('Settings');

  await pressButton(/^Sync fixtures/);
  await pressButton(/^Sync fixtures/);

  const events = await gateways.calendar.getAllEvents();
  expect(events.map(({ title }) => title)).toEqual([
    'Brazil v Morocco',
    'Brazil v Haiti',
    'Scotland v Brazil',
    'Brazil v Japan',
  ]);
});
