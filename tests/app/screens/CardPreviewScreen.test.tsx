import { screen, within } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import {
  buildLastEleven,
  openTeamMatch,
  pressShareResult,
  renderEngland,
} from '@/tests/support/lineupBuilder';
import { advanceTime, pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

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

describe('journey card', () => {
  async function previewJourney() {
    await pressButton(/’s journey/);
    await pressButton('Share journey');
  }

  it.each([
    ['the standing', 'after-final', 'spain', /^ChampionsSpain’s journey/],
    ['the record', 'after-final', 'spain', /7WON1DRAWN0LOST/],
    ['its own goals first', 'after-final', 'brazil', /ScotlandGROUP C3 – 0W/],
    ['the next match', 'last-group-matchday', 'brazil', /JapanROUND OF 32\w+ \d+ June/],
    ['a live position as provisional', 'last-group-matchday', 'algeria', /journey, as it stands/],
    ['the group fixtures', 'before-opening', 'england', /Croatia.*Ghana.*Panama.*World no\. 4/],
  ] as const)('shows %s', async (_, checkpoint, teamKey, expectedText) => {
    await renderApp({ teamId: TEAM_IDS[teamKey], backend: createBackendStub({ checkpoint }) });

    await previewJourney();

    expect(screen.getByTestId('card')).toHaveTextContent(expectedText);
  });

  it('names the open slot instead of the projected opponent', async () => {
    await renderApp({ teamId: TEAM_IDS.spain });

    await previewJourney();

    expect(screen.getByTestId('card')).toHaveTextContent(/Runner-up of Group J/);
    expect(screen.getByTestId('card')).not.toHaveTextContent(/Austria/);
  });

  it('leaves out the rounds that depend on a win', async () => {
    await renderApp({ teamId: TEAM_IDS.brazil });

    await previewJourney();

    expect(screen.getByTestId('card')).not.toHaveTextContent(/ROUND OF 16/);
  });

  it('is shared offline', async () => {
    const { backend, gateways, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
    backend.setFault('offline');
    await restartApp();
    await previewJourney();

    await pressButton('Share image');

    expect(gateways.share.sharedImageUris).toHaveLength(1);
  });

  it('is not offered while the journey is held back', async () => {
    await renderApp({ teamId: TEAM_IDS.algeria, settings: { spoilerDelaySeconds: 30 } });

    await pressButton(/’s journey/);

    expect(screen.queryByRole('button', { name: 'Share journey' })).toBeNull();
  });

  it('shows a goal only after the spoiler delay', async () => {
    const { backend, emitLive } = await renderApp({
      teamId: TEAM_IDS.algeria,
      settings: { spoilerDelaySeconds: 30 },
    });
    await advanceTime(30_000);
    await previewJourney();

    backend.appendGoal({ matchId: 69, teamId: TEAM_IDS.algeria });
    await emitLive();
    expect(screen.getByTestId('card')).toHaveTextContent(/Austria.*0 – 0/);

    await advanceTime(30_000);
    expect(screen.getByTestId('card')).toHaveTextContent(/Austria.*'1 – 0/);
  });
});
