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
