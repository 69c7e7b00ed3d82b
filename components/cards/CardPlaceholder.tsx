import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { cardStrings } from '@/constants/strings/cards';
import { CARD_RADIUS, SCREEN_MARGIN } from '@/constants/tokens';

export function CardSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="100%" height={360} radius={CARD_RADIUS} />
    </Skeleton>
  );
}

export function CardUnavailable() {
  return (
    <EmptyState
      icon="image-outline"
      title={cardStrings.unavailableTitle}
      message={cardStrings.unavailableMessage}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, justifyContent: 'center', padding: SCREEN_MARGIN },
});
