import { screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { pressButton, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

function listAncestorFills(text: string) {
  const fills = [];
  for (let element = screen.getByText(text).parent; element; element = element.parent) {
    fills.push(element.props.style?.backgroundColor?.toUpperCase());
  }
  return fills;
}

it("check 1: after the first pick, Home shows the team's colours and next fixture", async () => {
  const backend = createBackendStub();
  const brazil = backend.data.tournament.teams.find(({ id }) => id === TEAM_IDS.brazil);
  await renderApp({ backend });

  await pressButton(/^Brazil/);

  expect(screen.getByRole('button', { name: /^Next · Round of 32: v Japan/ })).toBeOnTheScreen();
  expect(listAncestorFills('v Japan')).toContain(brazil?.primaryColor);
});
