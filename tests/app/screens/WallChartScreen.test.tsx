import { screen, within } from '@testing-library/react-native';

import { createBackendStub } from '@/dev/backendStub/BackendStub';
import { scrollGroupList } from '@/tests/support/groupTables';
import { createBackendAfterSemiFinals } from '@/tests/support/journeys';
import { pressElement, pressTab, renderApp } from '@/tests/support/renderApp';
import { TEAM_IDS } from '@/tests/support/teamIds';

const HELD_TITLE = 'Holding back, so nothing is spoiled';

async function openWallChart(view: string, options: Parameters<typeof renderApp>[0]) {
  await renderApp(options);
  await pressTab('Wall Chart');
  await pressTab(view);
}

function getGroup(group: string) {
  return within(screen.getByTestId(`group-${group}`));
}

describe('Groups', () => {
  it("selects the followed team's group", async () => {
    await openWallChart('Groups', { teamId: TEAM_IDS.spain });

    expect(screen.getByRole('tab', { name: 'Group H' })).toBeSelected();
  });

  it.each([
    ['mexico', ['Group A', 'Group B', 'Group C']],
    ['spain', ['Group H', 'Group I', 'Group J']],
    ['england', ['Group L']],
  ] as const)(
    'renders only the opening tables at first for %s',
    async (teamKey, expectedTitles) => {
      await openWallChart('Groups', { teamId: TEAM_IDS[teamKey] });

      const headings = within(screen.getByTestId('group-list')).getAllByRole('heading');
      expect(headings.map((heading) => heading.props.children)).toEqual(expectedTitles);
    },
  );

  it('selects the group that is scrolled to the top', async () => {
    await openWallChart('Groups', { teamId: TEAM_IDS.spain });

    await scrollGroupList(0);

    expect(screen.getByRole('tab', { name: 'Group A' })).toBeSelected();
  });

  it('reads a row as one sentence with its qualification', async () => {
    await openWallChart('Groups', { teamId: TEAM_IDS.brazil });

    expect(
      getGroup('C').getByLabelText(
        '1st, Brazil, Through, played 3, won 2, drawn 1, lost 0, goals for 7, goals against 1, goal difference +6, points 7',
      ),
    ).toBeOnTheScreen();
  });

  it('shows the live score in the row of a team that is playing', async () => {
    await openWallChart('Groups', { teamId: TEAM_IDS.spain });

    expect(getGroup('J').getByLabelText(/Argentina, Through, playing now/)).toHaveTextContent(
      /1 – 0 v JOR/,
    );
  });

  it('shows the code of a playing team whose name needs two lines', async () => {
    const backend = createBackendStub();
    const row = backend.data.tournament.standings.find(({ teamId }) => teamId === TEAM_IDS.bosnia);
    Object.assign(row!, { isLive: true });

    await openWallChart('Groups', { teamId: TEAM_IDS.bosnia, backend });

    expect(getGroup('B').getByText('BIH')).toBeOnTheScreen();
  });

  it('says who is ahead on head-to-head', async () => {
    const backend = createBackendStub();
    const [first, second] = backend.data.tournament.standings.filter((row) => row.group === 'C');
    Object.assign(first!, { officialRank: 2 });
    Object.assign(second!, { officialRank: 1 });

    await openWallChart('Groups', { teamId: TEAM_IDS.brazil, backend });

    expect(screen.getByText('Morocco are ahead of Brazil on head-to-head')).toBeOnTheScreen();
  });

  it("opens a team's squad", async () => {
    await openWallChart('Groups', { teamId: TEAM_IDS.brazil });
    await scrollGroupList(0);

    await pressElement(getGroup('H').getByLabelText(/^1st, Spain/));

    expect(screen.getByText('Lamine Yamal')).toBeOnTheScreen();
  });

  it('holds back only the live group during the spoiler delay', async () => {
    const settings = { spoilerDelaySeconds: 30 } as const;

    await openWallChart('Groups', { teamId: TEAM_IDS.spain, settings });

    expect(getGroup('J').getByText(HELD_TITLE)).toBeOnTheScreen();
    expect(getGroup('H').getByText('Spain')).toBeOnTheScreen();
  });
});

describe('Third place', () => {
  it('draws the cut line between the eighth and the ninth team', async () => {
    const backend = createBackendStub({ checkpoint: 'after-final' });

    await openWallChart('Third place', { teamId: TEAM_IDS.iran, backend });

    expect(screen.getByTestId('third-place-table')).toHaveTextContent(
      /Senegal.*Top eight go through9.*Iran/,
    );
  });

  it('ranks nobody before the opening match', async () => {
    const backend = createBackendStub({ checkpoint: 'before-opening' });

    await openWallChart('Third place', { teamId: TEAM_IDS.iran, backend });

    expect(screen.getByText('No third-placed teams yet')).toBeOnTheScreen();
  });

  it('is held back while a live group is', async () => {
    const settings = { spoilerDelaySeconds: 30 } as const;

    await openWallChart('Third place', { teamId: TEAM_IDS.iran, settings });

    expect(screen.getByText(HELD_TITLE)).toBeOnTheScreen();
  });
});

describe('Knockout', () => {
  it("opens at the team's current round with its match marked", async () => {
    const backend = createBackendStub({ checkpoint: 'team-eliminated' });

    await openWallChart('Knockout', { teamId: TEAM_IDS.spain, backend });

    expect(screen.getByRole('tab', { name: 'Round of 16' })).toBeSelected();
    expect(screen.getByLabelText(/^Match 93: Portugal versus Spain/)).toBeSelected();
  });

  it('fills an open slot as it stands', async () => {
    await openWallChart('Knockout', { teamId: TEAM_IDS.spain });

    expect(screen.getByLabelText(/^Match 84/)).toHaveTextContent(/Spain.*Austria/);
  });

  it('shows the placeholder when "As it stands" is off', async () => {
    await openWallChart('Knockout', { teamId: TEAM_IDS.spain });

    await pressElement(screen.getByLabelText('As it stands'));

    expect(screen.getByLabelText(/^Match 84/)).toHaveTextContent(/Spain.*Runner-up of Group J/);
  });

  it("marks the third-place match on a losing semi-finalist's path", async () => {
    const backend = createBackendAfterSemiFinals();

    await openWallChart('Knockout', { teamId: TEAM_IDS.england, backend });

    expect(screen.getByLabelText(/^Third-place match: France versus England/)).toBeSelected();
    expect(screen.getByLabelText(/^Final: Spain versus Argentina/)).not.toBeSelected();
  });

  it('names the champions in the last round', async () => {
    const backend = createBackendStub({ checkpoint: 'after-final' });
    await openWallChart('Knockout', { teamId: TEAM_IDS.brazil, backend });

    await pressTab('Final');

    expect(screen.getByLabelText('Champions: Spain')).toBeOnTheScreen();
  });

  it('opens a match in the Match centre', async () => {
    await openWallChart('Knockout', { teamId: TEAM_IDS.brazil });

    await pressElement(screen.getByLabelText(/^Match 76/));

    expect(screen.getByTestId('scoreboard')).toHaveTextContent(/Brazil.*Japan/);
  });
});
