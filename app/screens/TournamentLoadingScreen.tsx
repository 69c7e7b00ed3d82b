import { StyleSheet, View } from 'react-native';

import { PickerHeading } from '@/components/picker/PickerHeading';
import { TILE_GAP, useTileWidth } from '@/components/picker/useTileWidth';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { commonStrings } from '@/constants/strings/common';
import { pickerStrings } from '@/constants/strings/picker';
import { CARD_RADIUS, SCREEN_MARGIN } from '@/constants/tokens';

const SKELETON_TILE_COUNT = 15;

interface TournamentLoadingScreenProps {
  isFirstLaunch: boolean;
  isError: boolean;
  onRetry: () => unknown;
}

/** Shows while the phone has no snapshot at all. */
export function TournamentLoadingScreen(props: TournamentLoadingScreenProps) {
  const { isFirstLaunch, isError, onRetry } = props;
  const tileWidth = useTileWidth();
  return (
    <Screen>
      <PickerHeading
        title={isFirstLaunch ? pickerStrings.title : pickerStrings.returnTitle}
        subtitle={isFirstLaunch ? pickerStrings.subtitle : pickerStrings.returnSubtitle}
        hasBrandMark
      />
      {isError ? (
        <View style={styles.error}>
          <EmptyState
            icon="cloud-offline-outline"
            title={pickerStrings.connectTitle}
            message={pickerStrings.connectMessage}
            action={{ label: commonStrings.retry, onPress: () => onRetry() }}
          />
        </View>
      ) : (
        <Skeleton style={styles.grid}>
          <SkeletonBlock width="100%" height={46} radius={14} />
          {Array.from({ length: SKELETON_TILE_COUNT }, (_, tileIndex) => (
            <SkeletonBlock key={tileIndex} width={tileWidth} height={112} radius={CARD_RADIUS} />
          ))}
        </Skeleton>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, justifyContent: 'center', paddingBottom: 96 },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: TILE_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
  },
});
