import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { alertsStrings } from '@/constants/strings/alerts';
import { CARD_RADIUS } from '@/constants/tokens';
import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { PushMessage } from '@/lib/alerts/pushMessage';

import { ALERT_ICONS } from './alertIcons';

export const BANNER_DURATION_MS = 7_000;
const SLIDE_DISTANCE = 120;
const SCREEN_INSET = 8;

interface AlertCardProps {
  message: PushMessage;
  onOpenMatch: (matchId: number) => void;
  onDismiss: (message: PushMessage) => void;
}

export function AlertCard({ message, onOpenMatch, onDismiss }: AlertCardProps) {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : -SLIDE_DISTANCE));
  const { title, body, data } = message;
  const isCorrection = data.type === 'CORRECTION';

  useEffect(() => {
    Animated.spring(translateY, { toValue: 0, bounciness: 4, useNativeDriver: true }).start();
    AccessibilityInfo.announceForAccessibility(`${message.title}. ${message.body}`);
    void notificationAsync(NotificationFeedbackType.Success);
    const timeoutId = setTimeout(() => onDismiss(message), BANNER_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [message, onDismiss, translateY]);

  function openMatch(): void {
    onDismiss(message);
    onOpenMatch(data.matchId);
  }

  return (
    <Animated.View
      testID="alert-banner"
      role="alert"
      style={[
        styles.banner,
        {
          backgroundColor: colors.surface,
          borderColor: colors[isCorrection ? 'statusError' : 'teamAccent'],
        },
        { top: top + SCREEN_INSET, transform: [{ translateY }] },
      ]}
    >
      <Touchable
        accessibilityHint={alertsStrings.openMatchHint}
        onPress={openMatch}
        pressedScale={1}
        style={styles.content}
      >
        <View
          style={[
            styles.iconTile,
            { backgroundColor: isCorrection ? colors.statusError : colors.teamControl },
          ]}
        >
          <Icon
            name={ALERT_ICONS[data.type]}
            size={22}
            color={isCorrection ? 'surface' : 'textOnControl'}
          />
        </View>
        <View style={styles.texts}>
          <Text variant="button">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {body}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label={alertsStrings.dismissBanner}
        color="textSecondary"
        onPress={() => onDismiss(message)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: SCREEN_INSET,
    right: SCREEN_INSET,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    boxShadow: '0 8px 24px rgba(2, 6, 12, 0.35)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    paddingLeft: 12,
  },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
  texts: { flex: 1, gap: 2 },
});
