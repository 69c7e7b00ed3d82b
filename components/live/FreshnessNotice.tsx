import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { commonStrings } from '@/constants/strings/common';
import { liveStrings } from '@/constants/strings/live';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useIsOffline } from '@/contexts/OfflineContext';
import { useLiveSelector, useSpoilerDelay } from '@/hooks/useLive';
import { useNow } from '@/hooks/useNow';

interface FreshnessNoticeProps {
  /** The screen's own response, when it shows more than the snapshot. */
  resource?: { isError: boolean; receivedAtMs: number | undefined };
}

/** Says when the screen shows old data, or data that the spoiler delay holds back. */
export function FreshnessNotice({ resource }: FreshnessNoticeProps) {
  const isOffline = useIsOffline();
  const { activeDelaySeconds, revealLatest } = useSpoilerDelay();
  const staleSince = useLiveSelector((response) => {
    const sourceStaleSince = response?.value.sourceStaleSince;
    if (resource && (isOffline || resource.isError)) return resource.receivedAtMs;
    return sourceStaleSince ?? (isOffline ? response?.receivedAtMs : undefined);
  });

  if (staleSince !== undefined) return <LastUpdatedLabel instant={staleSince} />;
  if (activeDelaySeconds === 0) return null;
  return (
    <Touchable onPress={revealLatest} style={[styles.notice, styles.revealButton]}>
      <Icon name="eye-off-outline" size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {liveStrings.holdingBack(activeDelaySeconds)}
      </Text>
      <Text variant="captionStrong" color="teamAccent">
        {liveStrings.showLatest}
      </Text>
    </Touchable>
  );
}

function LastUpdatedLabel({ instant }: { instant: string | number }) {
  const formatter = useDateFormatter();
  const isToday = formatter.getDayIndex(instant) === formatter.getDayIndex(useNow());
  const time = formatter.formatTime(instant);
  return (
    <View style={styles.notice}>
      <Icon name="cloud-offline-outline" size={15} color="textSecondary" />
      <Text variant="caption" color="textSecondary">
        {commonStrings.lastUpdated(isToday ? time : `${time}, ${formatter.formatDay(instant)}`)}
      </Text>
    </View>
  );
}

/** In place of content that the spoiler delay has not released yet. */
export function HeldBackState() {
  const { revealLatest } = useSpoilerDelay();
  return (
    <EmptyState
      icon="eye-off-outline"
      title={liveStrings.heldTitle}
      message={liveStrings.heldMessage}
      action={{ label: liveStrings.showLatest, onPress: revealLatest }}
    />
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
  },
  revealButton: { minHeight: MIN_TOUCH_SIZE },
});
