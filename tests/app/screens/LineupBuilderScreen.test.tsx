import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { buildLastEleven, openBuilder, renderEngland } from '@/tests/support/lineupBuilder';
import { pressElement, pressButton, pressTab } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

function listSlotLabels() {
  return screen
    .getAllByRole('button', { name: /(, |^Empty position )in (goal|defence|midfield|attack)$/ })
    .map((slot) => slot.props.accessibilityLabel);
}

describe('player sheet', () => {
  it('lists only suitable players at first', async () => {
    await renderEngland();
    await openBuilder();

    await pressButton('Empty position in goal');

    expect(screen.getAllByRole('button', { name: /, number \d+/ })).toHaveLength(3);
  });

  it('places an unsuitable player after confirmation', async () => {
    await renderEngland();
    await openBuilder();
    await pressButton('Empty position in goal');
    await pressTab('Whole squad');
    await pressButton(/^Harry Kane/);
    expect(screen.getByText('Play Kane in goal?')).toBeOnTheScreen();

    await pressButton('Play him there');

    expect(queryButton('Harry Kane, in goal')).toBeOnTheScreen();
  });

  it('leaves the slot empty when the confirmation is declined', async () => {
    await renderEngland();
    await openBuilder();
    await pressButton('Empty position in goal');
    await pressTab('Whole squad');
    await pressButton(/^Harry Kane/);

    await pressButton('Pick someone else');
    await pressButton('Close');

    expect(queryButton('Empty position in goal')).toBeOnTheScreen();
  });

  it('swaps two slots instead of duplicating a player', async () => {
    await renderEngland();
    await buildLastEleven();
    const [, firstLabel, secondLabel] = listSlotLabels();

    await pressButton(firstLabel);
    await pressButton(new RegExp(`^${secondLabel.split(',')[0]}, number.*Swap$`));

    expect(listSlotLabels().slice(1, 3)).toEqual([secondLabel, firstLabel]);
  });
});

describe('pitch', () => {
  it('blocks sharing with its own message when there are two goalkeepers', async () => {
    await renderEngland();
    await buildLastEleven();
    await pressButton(/^Harry Kane/);
    await pressTab('Whole squad');
    await pressButton(/^Dean Henderson/);
    await pressButton('Play him there');

    await pressButton('Share');

    expect(screen.getByRole('alert')).toHaveTextContent(/Pick only one goalkeeper/);
  });

  it('keeps all eleven players when the formation changes', async () => {
    await renderEngland();
    await buildLastEleven();

    await pressElement(screen.getByRole('radio', { name: '5-3-2' }));

    expect(screen.getByText('11 / 11')).toBeOnTheScreen();
    expect(listSlotLabels().filter((label) => label.endsWith('in defence'))).toHaveLength(5);
  });

  it('undoes copying the last eleven', async () => {
    await renderEngland();
    await buildLastEleven();

    await pressButton('Undo');

    expect(screen.getByText('0 / 11')).toBeOnTheScreen();
  });

  it('offers no last eleven before the first match', async () => {
    await renderEngland(createBackendStub({ checkpoint: 'before-opening' }));

    await openBuilder();

    expect(screen.getByText('Tap + to add a player')).toBeOnTheScreen();
    expect(queryButton(/^Use the last XI/)).toBeNull();
  });
});

describe('storage', () => {
  it('restores unsaved players and title after a restart', async () => {
    const { restartApp } = await renderEngland();
    await buildLastEleven();
    await pressButton('My XI v Mexico, edit title');
    fireEvent.changeText(screen.getByLabelText('Title'), 'It’s coming home');
    await pressButton('Done');

    await restartApp();
    await openBuilder();

    expect(screen.getByText('11 / 11')).toBeOnTheScreen();
    expect(screen.getByText('It’s coming home')).toBeOnTheScreen();
  });

  it('opens with an empty slot when a player has left the squad', async () => {
    const { backend, restartApp } = await renderEngland();
    await buildLastEleven();
    await pressButton('Save');
    const { squads } = backend.data;
    squads[TEAM_IDS.england] = squads[TEAM_IDS.england].filter(
      ({ name }) => name !== 'Jordan Pickford',
    );

    await restartApp();
    await openBuilder();

    expect(queryButton('Empty position in goal')).toBeOnTheScreen();
    expect(screen.getByText('10 / 11')).toBeOnTheScreen();
  });

  it('reports a failed save and keeps the players', async () => {
    await renderEngland();
    await buildLastEleven();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Save');

    expect(screen.getByText(/^Couldn’t save that on this phone/)).toBeOnTheScreen();
    expect(screen.getByText('11 / 11')).toBeOnTheScreen();
  });
});
