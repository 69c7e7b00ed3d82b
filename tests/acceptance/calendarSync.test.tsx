import { pressButton, renderApp } from '@/tests/support/renderApp';

const BRAZIL_ID = 9;

it('check 9: the calendar holds one event per fixture after two syncs', async () => {
  const { gateways } = await renderApp({ teamId: BRAZIL_ID });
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
