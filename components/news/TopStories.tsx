import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { CardRow } from '@/components/ui/Card';
import { SectionHeader, SectionLink } from '@/components/ui/SectionHeader';
import { newsStrings } from '@/constants/strings/news';
import { useNews } from '@/hooks/useNews';
import { useNow } from '@/hooks/useNow';

import { NewsNotice } from './NewsNotice';
import { StoriesSkeleton, StoryRow } from './StoryRow';

const TOP_STORY_COUNT = 3;

export function TopStories() {
  const navigation = useNavigation();
  const nowMs = useNow();
  const { items, isLoading, isUnavailable } = useNews();
  const stories = items.slice(0, TOP_STORY_COUNT);
  const isEmpty = !isLoading && !isUnavailable && stories.length === 0;

  return (
    <View>
      <SectionHeader
        title={newsStrings.topStories}
        trailing={
          <SectionLink
            label={newsStrings.allNews}
            onPress={() => navigation.navigate('Tabs', { screen: 'News' })}
          />
        }
      />
      {isLoading && <StoriesSkeleton rowCount={TOP_STORY_COUNT} />}
      {isEmpty && <NewsNotice message={newsStrings.emptyMessage} />}
      {isUnavailable && (
        <NewsNotice message={newsStrings.unavailable} isWarning style={styles.warning} />
      )}
      {stories.map((item, index) => (
        <CardRow key={item.id} isFirst={index === 0} isLast={index === stories.length - 1}>
          <StoryRow item={item} nowMs={nowMs} />
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { marginBottom: 8 },
});
