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
import type { News } from '@/lib/api/types';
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

export function createNewsResource(teamId: number): Resource<News> {
  return {
    key: `news/${teamId}`,
    schema: newsSchema,
    sendRequest: (client, signal) =>
      client.GET('/api/v1/news', { params: { query: { teamId } }, signal }),
    maxAgeMs: MAX_AGE_MS,
    canReveal: () => true,
    conceal: (news, liveMatches) => {
      const kickoffMs = Math.min(...liveMatches.map(({ kickoffUtc }) => Date.parse(kickoffUtc)));
      const items = news.items.filter(({ publishedAt }) => Date.parse(publishedAt) < kickoffMs);
      return { ...news, items };
    },
  };
}
