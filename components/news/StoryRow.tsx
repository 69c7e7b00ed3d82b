import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { newsStrings } from '@/constants/strings/news';
import { CARD_RADIUS } from '@/constants/tokens';
import { useGateways } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import type { NewsItem } from '@/lib/api/types';
import { formatStoryAge } from '@/lib/news/stories';

import { StoryPicture } from './StoryPicture';

const LEAD_PICTURE_HEIGHT = 176;
const THUMBNAIL = { width: 92, height: 70, radius: 12 };

interface StoryRowProps {
  item: NewsItem;
  nowMs: number;
  /** Draws a wide picture above a larger headline. */
  isLead?: boolean;
}

export function StoryRow({ item, nowMs, isLead = false }: StoryRowProps) {
  const { browser } = useGateways();
  const showToast = useShowToast();
  const age = formatStoryAge(item.publishedAt, nowMs);

  function openStory(): void {
    browser.openArticle(item.url).catch(() => showToast(newsStrings.openFailed));
  }

  return (
    <Touchable
      role="link"
      aria-label={newsStrings.describeStory(item.title, item.outlet, age)}
      onPress={openStory}
      pressedScale={1}
    >
      {isLead && <StoryPicture item={item} emblemSize={72} style={styles.leadPicture} />}
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant={isLead ? 'heading' : 'bodyStrong'}>{item.title}</Text>
          <Text variant="caption" color="textSecondary">
            {newsStrings.byline(item.outlet, age)}
          </Text>
        </View>
        {!isLead && <StoryPicture item={item} emblemSize={38} style={styles.thumbnail} />}
      </View>
    </Touchable>
  );
}

/** Has the height of the rows that replace it. */
export function StoriesSkeleton({ rowCount, hasLead }: { rowCount: number; hasLead?: boolean }) {
  return (
    <Card>
      <Skeleton>
        {hasLead && <SkeletonBlock width="100%" height={LEAD_PICTURE_HEIGHT} radius={0} />}
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex}>
            {rowIndex > 0 && <Divider />}
            <View style={styles.row}>
              <View style={styles.skeletonLines}>
                <SkeletonBlock width="95%" height={12} />
                <SkeletonBlock width="65%" height={12} />
                <SkeletonBlock width="38%" height={10} />
              </View>
              {!(hasLead && rowIndex === 0) && <SkeletonBlock {...THUMBNAIL} />}
            </View>
          </View>
        ))}
      </Skeleton>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  texts: { flex: 1, gap: 5 },
  skeletonLines: { flex: 1, gap: 10 },
  leadPicture: {
    height: LEAD_PICTURE_HEIGHT,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  thumbnail: { width: THUMBNAIL.width, height: THUMBNAIL.height, borderRadius: THUMBNAIL.radius },
});
