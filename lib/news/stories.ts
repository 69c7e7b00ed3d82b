import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { newsStrings } from '@/constants/strings/news';
import type { NewsItem } from '@/lib/api/types';

export function splitStories(
  items: readonly NewsItem[],
  teamId: number,
): { nationStories: NewsItem[]; tournamentStories: NewsItem[] } {
  return {
    nationStories: items.filter((item) => item.teamTags.includes(teamId)),
    tournamentStories: items.filter((item) => !item.teamTags.includes(teamId)),
  };
}

/** "Just now", "12 min ago", "3 h ago" or "2 days ago". */
export function formatStoryAge(publishedAt: string, nowMs: number): string {
  const ageMs = nowMs - Date.parse(publishedAt);
  if (ageMs < MINUTE_MS) return newsStrings.justNow;
  if (ageMs < HOUR_MS) return newsStrings.minutesAgo(Math.floor(ageMs / MINUTE_MS));
  if (ageMs < DAY_MS) return newsStrings.hoursAgo(Math.floor(ageMs / HOUR_MS));
  return newsStrings.daysAgo(Math.floor(ageMs / DAY_MS));
}
