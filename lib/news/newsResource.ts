import { object, type Schema } from 'yup';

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

const MAX_AGE_MS = 2 * 60_000;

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
  };
}
