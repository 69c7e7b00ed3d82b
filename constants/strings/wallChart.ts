import { addArticle, addLeadingArticle } from './teamNames';

export const wallChartStrings = {
  views: { GROUPS: 'Groups', THIRD_PLACE: 'Third place', KNOCKOUT: 'Knockout' },
  narrowViews: { GROUPS: 'Groups', THIRD_PLACE: 'Thirds', KNOCKOUT: 'Knockout' },
  columns: {
    played: { short: 'P', spoken: 'played' },
    won: { short: 'W', spoken: 'won' },
    drawn: { short: 'D', spoken: 'drawn' },
    lost: { short: 'L', spoken: 'lost' },
    gf: { short: 'GF', spoken: 'goals for' },
    ga: { short: 'GA', spoken: 'goals against' },
    goalDifference: { short: 'GD', spoken: 'goal difference' },
    points: { short: 'Pts', spoken: 'points' },
    group: { short: 'Grp', spoken: 'group' },
  },
  qualifications: { THROUGH: 'Through', OUT: 'Out' },
  zones: { DIRECT: 'Round of 32', THIRD: 'Best eight in third go through' },
  playingNow: 'playing now',
  aheadOnHeadToHead: (teamName: string, otherNames: string[]) =>
    `${addLeadingArticle(teamName)} are ahead of ${otherNames.map(addArticle).join(' and ')} on head-to-head`,
  thirdPlace: {
    title: 'Third-placed',
    cutLine: 'Top eight go through',
    order: 'Ranked by points, goal difference, goals scored, conduct, then world ranking.',
    emptyTitle: 'No third-placed teams yet',
    emptyMessage:
      'Once the groups start, the twelve teams in third are ranked here. The best eight go through.',
  },
  bracket: {
    matchName: (matchId: number) => `Match ${matchId}`,
    projectionSubtitle: 'From the live tables',
    champions: 'Champions',
  },
};
