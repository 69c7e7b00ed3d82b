import { object, type Schema } from 'yup';

import { MINUTE_MS } from '@/constants/durations';
import {
  booleanField,
  createListField,
  integerField,
  nullableTextField,
  textField,
  timestampField,
} from '@/lib/api/schemas/fields';
import type { Match, News, NewsItem } from '@/lib/api/types';
import { involvesTeam } from '@/lib/match/status';
import type { Resource } from '@/lib/sync/Resource';

const MAX_AGE_MS = 2 * MINUTE_MS;

const newsSchema: Schema<News> = object({
  items: createListField(
    object({
      id: textField,
      outlet: textField,
      title: textField,
      url: textField.matches(/^https?:\/\//),
      imageUrl: nullableTextField,
      publishedAt: timestampField,
      teamTags: createListField(integerField),
    }),
  ),
  allFeedsFailed: booleanField,
});

/** An outlet can put the score in the headline of a story that it published before kick-off. */
function canStoryReveal(story: NewsItem, liveMatch: Match): boolean {
  return (
    Date.parse(story.publishedAt) >= Date.parse(liveMatch.kickoffUtc) ||
    story.teamTags.some((teamId) => involvesTeam(liveMatch, teamId))
  );
}

export function createNewsResource(teamId: number): Resource<News> {
  return {
    key: `news/${teamId}`,
    schema: newsSchema,
    sendRequest: (client, signal) =>
      client.GET('/api/v1/news', { params: { query: { teamId } }, signal }),
    maxAgeMs: MAX_AGE_MS,
    canReveal: () => true,
    conceal: (news, liveMatches) => ({
      ...news,
      items: news.items.filter(
        (story) => !liveMatches.some((match) => canStoryReveal(story, match)),
      ),
    }),
  };
}
