import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardRow } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { newsStrings } from '@/constants/strings/news';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useFollowedTeam } from '@/hooks/useFollowState';
import type { NewsState } from '@/hooks/useNews';
import { useNow } from '@/hooks/useNow';
import type { NewsItem } from '@/lib/api/types';
import { splitStories } from '@/lib/news/stories';

import { EmptyStoryList } from './EmptyStoryList';
import { NewsNotice } from './NewsNotice';
import { StoryRow } from './StoryRow';

/** Keeps the tournament's headlines within reach for a nation with many stories. */
const COLLAPSED_STORY_COUNT = 5;

export function StoryList({ news }: { news: NewsState }) {
  const team = useFollowedTeam();
  const nowMs = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const listRef = useRef<SectionList<NewsItem, { title: string }>>(null);
  useScrollToTop(listRef);

  const hasStories = news.items.length > 0;
  const { nationStories, tournamentStories } = splitStories(news.items, team.id);
  const visibleStories = isExpanded ? nationStories : nationStories.slice(0, COLLAPSED_STORY_COUNT);
  const hiddenCount = nationStories.length - visibleStories.length;
  const nationSection = { key: 'nation', title: team.name, data: visibleStories };
  const tournamentSection = {
    key: 'others',
    title: newsStrings.tournament,
    data: tournamentStories,
  };
  const sections =
    tournamentStories.length > 0 ? [nationSection, tournamentSection] : [nationSection];

  function renderNationFooter() {
    if (nationStories.length === 0) {
      return <NewsNotice message={newsStrings.noNationStories(team.name)} />;
    }
    if (hiddenCount === 0) return null;
    return (
      <Button
        variant="secondary"
        icon="chevron-down"
        label={newsStrings.showMore(hiddenCount)}
        onPress={() => setIsExpanded(true)}
        style={styles.showMore}
      />
    );
  }

  return (
    <SectionList
      ref={listRef}
      sections={hasStories ? sections : []}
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
        section.key === nationSection.key ? renderNationFooter() : null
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
  showMore: { marginTop: 8 },
});
