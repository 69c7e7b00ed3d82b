import { screen, within } from '@testing-library/react-native';

import {
  buildLastEleven,
  openTeamMatch,
  pressShareResult,
  renderEngland,
} from '@/tests/support/lineupBuilder';
import { pressButton } from '@/tests/support/renderApp';

async function previewLineup() {
  await buildLastEleven();
  await pressButton('Share');
}

it('shows the title and the formation on a lineup card', async () => {
  await renderEngland();

  await previewLineup();

  expect(screen.getByTestId('card')).toHaveTextContent(/My XI v Mexico.*4-2-3-1/);
});

it('shows the stage, the score and the scorers on a result card', async () => {
  await renderEngland();
  await openTeamMatch(/^England 2, DR Congo/);

  await pressShareResult();

  const card = within(screen.getByTestId('card'));
  expect(card.getByText('ROUND OF 32 · ATLANTA')).toBeOnTheScreen();
  expect(card.getByText('2 – 1')).toBeOnTheScreen();
  expect(card.getByText("Kane 75', 86'")).toBeOnTheScreen();
});

it.each(['capture', 'share'])('shows a toast and no rating prompt if %s fails', async (step) => {
  const { gateways } = await renderEngland();
  await previewLineup();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  gateways.share.failingStep = step;

  await pressButton('Share image');

  expect(screen.getByText('Couldn’t share the card. Try again.')).toBeOnTheScreen();
  expect(gateways.share.ratingRequestCount).toBe(0);
});

it('asks for a rating after the first shared lineup only, across restarts', async () => {
  const { gateways, restartApp } = await renderEngland();
  await previewLineup();
  await pressButton('Share image');
  await restartApp();

  await previewLineup();
  await pressButton('Share image');

  expect(gateways.share.sharedImageUris).toHaveLength(2);
  expect(gateways.share.ratingRequestCount).toBe(1);
});

it('asks for no rating after a shared result', async () => {
  const { gateways } = await renderEngland();
  await openTeamMatch(/^England 2, DR Congo/);
  await pressShareResult();

  await pressButton('Share image');

  expect(gateways.share.sharedImageUris).toHaveLength(1);
  expect(gateways.share.ratingRequestCount).toBe(0);
});
