import { formatStoryAge } from '@/lib/news/stories';

describe('formatStoryAge', () => {
  const nowMs = Date.parse('2026-06-21T12:00:00Z');

  it.each([
    ['2026-06-21T12:05:00Z', 'Just now'],
    ['2026-06-21T11:59:01Z', 'Just now'],
    ['2026-06-21T11:59:00Z', '1 min ago'],
    ['2026-06-21T11:00:01Z', '59 min ago'],
    ['2026-06-21T11:00:00Z', '1 h ago'],
    ['2026-06-20T12:00:01Z', '23 h ago'],
    ['2026-06-20T12:00:00Z', '1 day ago'],
    ['2026-06-08T09:00:00Z', '13 days ago'],
  ])('formats %s as "%s"', (publishedAt, expectedText) => {
    expect(formatStoryAge(publishedAt, nowMs)).toBe(expectedText);
  });
});
