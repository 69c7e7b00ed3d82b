import { screen } from '@testing-library/react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

beforeEach(() => {
  jest.mocked(useSafeAreaInsets).mockReturnValue({ top: 47, bottom: 34, left: 0, right: 0 });
});

it('ends the content clear of the home indicator when nothing is live', async () => {
  const backend = createBackendStub({ checkpoint: 'after-final' });
  await renderApp({ teamId: TEAM_IDS.spain, backend });

  await pressButton('Settings');

  expect(screen.getByTestId('bottom-inset')).toHaveStyle({ height: 34 });
});

it('leaves the home indicator to the live bar while a match is live', async () => {
  await renderApp({ teamId: TEAM_IDS.spain });

  await pressButton('Settings');

  expect(screen.getByTestId('bottom-inset')).toHaveStyle({ height: 0 });
});
