import { act, screen } from '@testing-library/react-native';

import { BANNER_DURATION_MS } from '@/components/alerts/AlertCard';
import { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import {
  CORRECTION_MESSAGE,
  emitMessages,
  GOAL_MESSAGE,
  renderAppWithAlerts,
} from '@/tests/support/alerts';
import { advanceTime, pressButton } from '@/tests/support/renderApp';

const OTHER_MATCH_MESSAGE = {
  title: 'Goal! Jordan 0–2 Argentina',
  body: "Lautaro Martínez 31' for Argentina",
  data: { ...GOAL_MESSAGE.data, eventId: 'goal-2', matchId: 70 },
};

it('hides after its duration', async () => {
  const { gateways } = await renderAppWithAlerts();
  await emitMessages(gateways.push, GOAL_MESSAGE);

  await advanceTime(BANNER_DURATION_MS);

  expect(screen.queryByTestId('alert-banner')).toBeNull();
});

it('shows the alerts of two matches one after the other', async () => {
  const { gateways } = await renderAppWithAlerts();
  await emitMessages(gateways.push, GOAL_MESSAGE, OTHER_MATCH_MESSAGE);
  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Algeria/);

  await advanceTime(BANNER_DURATION_MS);

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Argentina/);
});

it('keeps the correction when its goal is repeated before the next render', async () => {
  const { gateways } = await renderAppWithAlerts();

  await emitMessages(gateways.push, GOAL_MESSAGE, CORRECTION_MESSAGE, GOAL_MESSAGE);

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/No goal/);
});

it('drops a seen eventId after a restart', async () => {
  const { gateways, restartApp } = await renderAppWithAlerts();
  await emitMessages(gateways.push, GOAL_MESSAGE);
  await restartApp();

  await emitMessages(gateways.push, GOAL_MESSAGE);

  expect(screen.queryByTestId('alert-banner')).toBeNull();
});

it('opens the match when pressed', async () => {
  const { gateways } = await renderAppWithAlerts();
  await emitMessages(gateways.push, OTHER_MATCH_MESSAGE);

  await pressButton(/^Goal! Jordan/);

  expect(screen.getByTestId('scoreboard')).toHaveTextContent(/Jordan.*Argentina/);
});

it('opens the match when the notification is tapped while the app runs', async () => {
  const { gateways } = await renderAppWithAlerts();

  act(() => gateways.push.emitOpen(OTHER_MATCH_MESSAGE.data));
  await advanceTime();

  expect(screen.getByTestId('scoreboard')).toHaveTextContent(/Jordan.*Argentina/);
});

describe('when the notification launches the app', () => {
  async function launchFromNotification() {
    const push = new FakePushGateway();
    push.emitOpen(OTHER_MATCH_MESSAGE.data);
    await renderAppWithAlerts({ gateways: { push } });
  }

  it('opens the match', async () => {
    await launchFromNotification();

    expect(screen.getByTestId('scoreboard')).toHaveTextContent(/Jordan.*Argentina/);
  });

  it('goes back to Home', async () => {
    await launchFromNotification();

    await pressButton('Back');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
