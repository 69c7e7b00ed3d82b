import { screen } from '@testing-library/react-native';

import {
  CORRECTION_MESSAGE,
  emitMessages,
  GOAL_MESSAGE,
  renderAppWithAlerts,
} from '@/tests/support/alerts';
import { pressButton } from '@/tests/support/renderApp';

async function renderAppAfterGoal() {
  const app = await renderAppWithAlerts({ settings: { notifyGoals: true, notifyVar: true } });
  app.backend.appendGoal({ matchId: 69, playerName: 'Riyad Mahrez' });
  await emitMessages(app.gateways.push, GOAL_MESSAGE);
  return app;
}

it('check 4: a goal shows one alert with the scorer and the score', async () => {
  const { gateways } = await renderAppAfterGoal();
  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/Algeria 1–0 Austria.*Riyad Mahrez/);
  expect(screen.getByRole('button', { name: /^Live bar: Algeria 1, Austria 0/ })).toBeOnTheScreen();

  await pressButton('Dismiss alert');
  await emitMessages(gateways.push, GOAL_MESSAGE);

  expect(screen.queryByTestId('alert-banner')).toBeNull();
});

it('check 5: a disallowed goal shows a correction and the score reverts', async () => {
  const { backend, gateways } = await renderAppAfterGoal();

  backend.appendDisallowedGoal(69);
  await emitMessages(gateways.push, CORRECTION_MESSAGE);

  expect(screen.getByTestId('alert-banner')).toHaveTextContent(/No goal: Algeria 0–0 Austria/);
  expect(screen.getByRole('button', { name: /^Live bar: Algeria 0, Austria 0/ })).toBeOnTheScreen();
});
