import { act, screen } from '@testing-library/react-native';

import { emitMessages, GOAL_MESSAGE, renderAppWithAlerts } from '@/tests/support/alerts';
import { advanceTime } from '@/tests/support/renderApp';

it('drops the duplicate of a notification that the fan has tapped', async () => {
  const { gateways } = await renderAppWithAlerts();
  act(() => gateways.push.emitOpen(GOAL_MESSAGE.data));
  await advanceTime();

  await emitMessages(gateways.push, GOAL_MESSAGE);

  expect(screen.queryByTestId('alert-banner')).toBeNull();
});
