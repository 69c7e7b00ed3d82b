import { createNewsResource } from '@/lib/news/newsResource';
import { createMatch, HOME_TEAM_ID } from '@/tests/support/matchFactory';

const OTHER_TEAM_ID = 1;
const liveMatch = createMatch({ status: 'LIVE_1H', kickoffUtc: '2026-06-29T17:00:00Z' });

it.each([
  ['keeps an earlier story about another team', '2026-06-29T16:59:00Z', OTHER_TEAM_ID, 1],
  [
    'removes an earlier story about a team that is playing',
    '2026-06-29T16:59:00Z',
    HOME_TEAM_ID,
    0,
  ],
  ['removes a story from kick-off onwards', '2026-06-29T17:00:00Z', OTHER_TEAM_ID, 0],
])('during the spoiler delay, %s', (_, publishedAt, teamId, expectedCount) => {
  const news = { items: [{ publishedAt, teamTags: [teamId] }], allFeedsFailed: false };

  const { items } = createNewsResource(OTHER_TEAM_ID).conceal(news, [liveMatch]);

  expect(items).toHaveLength(expectedCount);
});
