import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAlertQueue } from '@/hooks/alerts/useAlertQueue';

import { AlertCard } from './AlertCard';

/** Mount it after the root navigator, which must exist when a cold start opens a match. */
export function AlertBanner() {
  const navigation = useNavigation();
  const openMatch = useCallback(
    (matchId: number) => navigation.navigate('MatchCentre', { matchId }),
    [navigation],
  );
  const { message, dismissMessage } = useAlertQueue(openMatch);
  if (!message) return null;

  return (
    <AlertCard
      key={message.data.eventId}
      message={message}
      onOpenMatch={openMatch}
      onDismiss={dismissMessage}
    />
  );
}
