import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { CardRow } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { newsStrings } from '@/constants/strings/news';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useNews } from '@/hooks/useNews';
import { useNow } from '@/hooks/useNow';
import type { NewsItem } from '@/lib/api/types';
import { splitStories } from '@/lib/news/stories';

import { EmptyStoryList } from './EmptyStoryList';
import { NewsNotice } from './NewsNotice';
import { StoryRow } from './StoryRow';

export function StoryList() {
  const team = useFollowedTeam();
  const nowMs = useNow();
  const news = useNews();
  const listRef = useRef<SectionList<NewsItem, { title: string }>>(null);
  useScrollToTop(listRef);

  const hasStories = news.items.length > 0;
  const { nationStories, tournamentStories } = splitStories(news.items, team.id);
  const sections = [
    ...(hasStories ? [{ key: 'nation', title: team.name, data: nationStories }] : []),
    ...(tournamentStories.length > 0
      ? [{ key: 'tournament', title: newsStrings.tournament, data: tournamentStories }]
      : []),
  ];

  return (
    <SectionList
      ref={listRef}
      sections={sections}
      stickySectionHeadersEnabled={false}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        hasStories && news.isUnavailable ? (
          <NewsNotice message={newsStrings.unavailable} isWarning />
        ) : null
      }
      ListEmptyComponent={<EmptyStoryList news={news} />}
      renderSectionHeader={({ section }) => <SectionHeader title={section.title} />}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? (
          <NewsNotice message={newsStrings.noNationStories(team.name)} />
        ) : null
      }
      renderItem={({ item, index, section }) => (
        <CardRow isFirst={index === 0} isLast={index === section.data.length - 1}>
          <StoryRow item={item} nowMs={nowMs} isLead={item === news.items[0]} />
        </CardRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
});
