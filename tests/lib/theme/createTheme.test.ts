import { basePalettes } from '@/constants/tokens';
import { loadRecording } from '@/dev/backendStub/loadRecording';
import { areColorsSimilar, getContrast } from '@/lib/theme/contrast';
import { createScoreboardColor, createTheme, selectOpponentColors } from '@/lib/theme/createTheme';

const { teams } = loadRecording('before-opening').tournament;
const SURFACES = ['screenBackground', 'surface', 'surfaceRaised', 'tabBarBackground', 'teamTint'];
const TEXT_TOKENS = ['textPrimary', 'textSecondary', 'statusLive', 'teamAccent'];
const TEXT_PAIRS = [
  ['textOnTeam', 'teamPrimary'],
  ['textOnControl', 'teamControl'],
  ...TEXT_TOKENS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ...['statusWarning', 'statusError'].flatMap((text) =>
    ['screenBackground', 'surface', 'surfaceRaised'].map((surface) => [text, surface]),
  ),
];

describe.each(['light', 'dark'] as const)('in the %s scheme', (scheme) => {
  function listPairsBelow(minContrast: number, pairs: string[][]) {
    return teams.flatMap((team) => {
      const { colors } = createTheme(scheme, team);
      return pairs
        .filter(([front, back]) => getContrast(colors[front], colors[back]) < minContrast)
        .map((pair) => `${team.name}: ${pair.join(' on ')}`);
    });
  }

  it('keeps 4.5:1 text contrast for all 48 nations', () => {
    expect(teams).toHaveLength(48);
    expect(listPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
  });

  it('keeps 3:1 contrast for lines', () => {
    const linePairs = ['surface', 'screenBackground'].map((surface) => ['teamLine', surface]);
    expect(listPairsBelow(3, linePairs)).toEqual([]);
  });

  it('gives any two opponents distinguishable colours', () => {
    const teamsByColors = new Map(teams.map((team) => [team.primaryColor, team]));
    const similarPairs = [...teamsByColors.values()].flatMap((homeTeam) =>
      teams.filter((awayTeam) => {
        const { home, away } = selectOpponentColors(scheme, homeTeam, awayTeam);
        return areColorsSimilar(home, away);
      }),
    );
    expect(similarPairs).toEqual([]);
  });
});

it("keeps England's hero white and gives its controls the second colour", () => {
  const england = teams.find(({ code }) => code === 'ENG');
  expect(createTheme('light', england).colors).toMatchObject({
    teamPrimary: '#ffffff',
    teamControl: '#ce1124',
  });
});

it("keeps 4.5:1 text contrast on every nation's scoreboard", () => {
  const failingTeams = teams.filter(
    (team) => getContrast(basePalettes.dark.textSecondary, createScoreboardColor(team)) < 4.5,
  );
  expect(failingTeams).toEqual([]);
});

it("keeps Brazil's controls yellow and draws its light-theme lines in the second colour", () => {
  const brazil = teams.find(({ code }) => code === 'BRA');
  expect(createTheme('light', brazil).colors).toMatchObject({
    teamControl: '#ffdc02',
    teamLine: '#009739',
  });
});
