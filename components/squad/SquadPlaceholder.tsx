import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadErrorState } from '@/components/ui/EmptyState';
import { SCREEN_MARGIN } from '@/constants/tokens';
import type { ResourceState } from '@/hooks/sync/useResource';

interface SquadPlaceholderProps {
  squadState: ResourceState<unknown>;
  skeleton: ReactNode;
}

/** The body of a screen whose squad has not arrived: loading, or failed with a retry. */
export function SquadPlaceholder({ squadState, skeleton }: SquadPlaceholderProps) {
  if (squadState.isError) return <LoadErrorState onRetry={squadState.refetch} />;
  return <View style={styles.skeleton}>{skeleton}</View>;
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: SCREEN_MARGIN },
});
