import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { alertsStrings } from '@/constants/strings/alerts';
import { useShowToast } from '@/contexts/ToastContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useAlertToggles } from '@/hooks/alerts/useAlertToggles';
import { useFollowedTeam } from '@/hooks/useFollowState';
import { useSettings } from '@/hooks/useSettings';
import { useStoredValue } from '@/hooks/useStoredValue';
import { ALERT_TOGGLES, hasEnabledAlert } from '@/lib/alerts/registration';
import { storedIsOfferAnswered } from '@/lib/alerts/storedAlerts';
import { isFinished } from '@/lib/match/status';

/** Shown until the fan answers it, while the followed team can still play. */
export function AlertsOfferCard() {
  const team = useFollowedTeam();
  const { matches } = useTournament();
  const { settings } = useSettings();
  const { enableToggles } = useAlertToggles();
  const [isAnswered, updateIsAnswered] = useStoredValue(storedIsOfferAnswered);
  const showToast = useShowToast();

  const canPlay = !team.eliminated && !matches.every(isFinished);
  if (isAnswered || hasEnabledAlert(settings) || !canPlay) return null;

  async function acceptOffer(): Promise<void> {
    if (await enableToggles(ALERT_TOGGLES)) showToast(alertsStrings.enabledToast);
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="notifications"
        title={alertsStrings.offerTitle}
        subtitle={alertsStrings.offerMessage(team.name)}
      />
      <View style={styles.actions}>
        <Button
          label={alertsStrings.declineOffer}
          variant="raised"
          onPress={() => void updateIsAnswered(() => true)}
          style={styles.action}
        />
        <Button
          label={alertsStrings.acceptOffer}
          onPress={() => void acceptOffer()}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: 12, paddingTop: 4 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 14, paddingTop: 2 },
  action: { flexGrow: 1 },
});
