import { StyleSheet, View } from 'react-native';

import { HeldBackState } from '@/components/live/FreshnessNotice';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { ListSkeleton } from '@/components/ui/Skeleton';
import type { ResourceState } from '@/hooks/sync/useResource';
import { useSpoilerDelay } from '@/hooks/useLive';
import type { Journey, Team } from '@/lib/api/types';

import { JourneyRoute } from './JourneyRoute';
import { OutlookCard } from './OutlookCard';
import { RecordCard } from './RecordCard';

const SKELETON_ROW_COUNTS = [3, 1, 1];

/** The outlook and the route, or the reason why there is none yet. */
export function JourneyContent({ team, state }: { team: Team; state: ResourceState<Journey> }) {
  const { activeDelaySeconds } = useSpoilerDelay();
  const { data: journey, isError, refetch } = state;

  if (journey) {
    return (
      <>
        {journey.outlook && <OutlookCard outlook={journey.outlook} />}
        <JourneyRoute journey={journey} team={team} />
        <RecordCard teamId={team.id} />
      </>
    );
  }
  if (isError) return <LoadErrorState onRetry={refetch} />;
  if (activeDelaySeconds > 0) return <HeldBackState />;
  return (
    <View style={styles.skeleton}>
      {SKELETON_ROW_COUNTS.map((rowCount, index) => (
        <ListSkeleton key={index} rowCount={rowCount} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: 32, marginTop: 32 } });
