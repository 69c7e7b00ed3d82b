import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

it('shows the score in the header once the scoreboard has scrolled away', async () => {
  await renderApp({ teamId: TEAM_IDS.argentina });
  await pressButton(/^Live: Jordan/);
  expect(screen.queryByTestId('compact-score')).toBeNull();

  await fireEvent.scroll(screen.getByTestId('match-centre'), {
    nativeEvent: { contentOffset: { y: 200 } },
  });

  expect(screen.getByTestId('compact-score')).toHaveTextContent("JOR0 – 127'ARG");
});

it('dates the cached score when it opens offline with no cached timeline', async () => {
  const { backend, restartApp } = await renderApp({ teamId: TEAM_IDS.brazil });
  backend.setFault('offline');
  await restartApp();

  await pressButton(/^Offline: /);

  expect(screen.getByText('Last updated 03:26')).toBeOnTheScreen();
});
