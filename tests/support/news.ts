import { screen } from '@testing-library/react-native';

import type { NewsItem } from '@/lib/api/types';

export function createNewsItem(title: string, fields: Partial<NewsItem> = {}): NewsItem {
  return {
    id: title,
    outlet: 'The Far Post',
    title,
    url: `https://outlet.example/${encodeURIComponent(title)}`,
    imageUrl: null,
    publishedAt: '2026-06-28T02:14:00Z',
    teamTags: [],
    ...fields,
  };
}

/** The headlines made by `createNewsItem` that are on the current screen, from the top. */
export function listHeadlines(): string[] {
  return screen
    .queryAllByRole('link', { name: /\. The Far Post, / })
    .map((story) => story.props.accessibilityLabel.split('. ')[0]);
}
