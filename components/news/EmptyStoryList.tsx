import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { commonStrings } from '@/constants/strings/common';
import { newsStrings } from '@/constants/strings/news';
import { useFollowedTeam } from '@/hooks/useFollowState';
import type { NewsState } from '@/hooks/useNews';

import { StoriesSkeleton } from './StoryRow';

const SKELETON_ROW_COUNT = 4;

export function EmptyStoryList({ news }: { news: NewsState }) {
  const team = useFollowedTeam();

  if (news.isLoading) {
    return (
      <>
        <SectionHeader title={team.name} />
        <StoriesSkeleton rowCount={SKELETON_ROW_COUNT} hasLead />
      </>
    );
  }
  return (
    <View style={styles.message}>
      {news.isUnavailable ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={newsStrings.unavailable}
          message={newsStrings.unavailableMessage}
          action={{ label: commonStrings.retry, onPress: () => void news.refetch() }}
        />
      ) : (
        <EmptyState
          icon="newspaper-outline"
          title={newsStrings.emptyTitle}
          message={newsStrings.emptyMessage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, justifyContent: 'center', paddingBottom: 48 },
});
