import { addArticle } from './teamNames';

export const newsStrings = {
  title: 'News',
  tournament: 'Tournament',
  topStories: 'Top stories',
  allNews: 'All news',
  unavailable: 'News unavailable, pull to retry',
  unavailableMessage: 'Stories appear here as soon as they can be loaded.',
  emptyTitle: 'No stories yet',
  emptyMessage: 'Headlines appear here as they are published. Pull to check again.',
  noNationStories: (teamName: string) =>
    `No stories about ${addArticle(teamName)} in the last two weeks.`,
  showMore: (storyCount: number) => `Show ${storyCount} more`,
  openFailed: 'Couldn’t open that story. Try again.',
  justNow: 'Just now',
  minutesAgo: (minuteCount: number) => `${minuteCount} min ago`,
  hoursAgo: (hourCount: number) => `${hourCount} h ago`,
  daysAgo: (dayCount: number) => (dayCount === 1 ? '1 day ago' : `${dayCount} days ago`),
  byline: (outlet: string, age: string) => `${outlet} · ${age}`,
  describeStory: (title: string, outlet: string, age: string) => `${title}. ${outlet}, ${age}`,
};
