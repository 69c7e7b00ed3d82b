import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { CARD_RADIUS } from '@/constants/tokens';

export function PitchSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock width="60%" height={32} />
      <SkeletonBlock width="100%" height={376} radius={CARD_RADIUS} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 12, paddingTop: 16 },
});
