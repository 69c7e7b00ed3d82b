import { newsStrings } from '@/constants/strings/news';
import type { NewsItem } from '@/lib/api/types';

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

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
  const minuteCount = Math.floor((nowMs - Date.parse(publishedAt)) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  if (minuteCount < 1) return newsStrings.justNow;
  if (hourCount < 1) return newsStrings.minutesAgo(minuteCount);
  if (hourCount < HOURS_PER_DAY) return newsStrings.hoursAgo(hourCount);
  return newsStrings.daysAgo(Math.floor(hourCount / HOURS_PER_DAY));
}
