import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { SwitchRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { alertsStrings } from '@/constants/strings/alerts';
import { useAlertsState } from '@/contexts/AlertsContext';
import { useGateways } from '@/contexts/ServicesContext';
import { useAlertToggles } from '@/hooks/alerts/useAlertToggles';
import { useSettings } from '@/hooks/useSettings';
import { ALERT_SCOPES } from '@/lib/storage/settings';

import { ALERT_ICONS } from './alertIcons';
import { AlertsNotice } from './AlertsNotice';

const TOGGLE_ROWS = [
  { toggle: 'notifyKickoff', type: 'KICKOFF' },
  { toggle: 'notifyGoals', type: 'GOAL' },
  { toggle: 'notifyVar', type: 'CORRECTION' },
] as const;

const SCOPE_OPTIONS = ALERT_SCOPES.map((value) => ({
  value,
  label: alertsStrings.scopeLabels[value],
}));

export function AlertsSection() {
  const { browser } = useGateways();
  const { settings, updateSettings } = useSettings();
  const { hasSyncFailed } = useAlertsState();
  const { isBlocked, isToggleOn, enableToggles, disableToggle } = useAlertToggles();

  return (
    <>
      <SectionHeader title={alertsStrings.sectionTitle} />
      <Card>
        {TOGGLE_ROWS.map(({ toggle, type }, index) => (
          <Fragment key={toggle}>
            {index > 0 && <Divider />}
            <SwitchRow
              icon={ALERT_ICONS[type]}
              title={alertsStrings.typeLabels[type]}
              isOn={isToggleOn(toggle)}
              onChange={(isOn) => (isOn ? void enableToggles([toggle]) : disableToggle(toggle))}
            />
          </Fragment>
        ))}
        <SegmentedControl
          options={SCOPE_OPTIONS}
          selectedValue={settings.scope}
          onChange={(scope) => updateSettings({ scope })}
          isInsideCard
          style={styles.scope}
        />
        {isBlocked && (
          <AlertsNotice
            icon="notifications-off"
            title={alertsStrings.blockedTitle}
            message={alertsStrings.blockedMessage}
            action={
              <Button
                label={alertsStrings.openSystemSettings}
                variant="raised"
                icon="settings-outline"
                onPress={() => void browser.openSystemSettings()}
              />
            }
          />
        )}
        {hasSyncFailed && !isBlocked && (
          <AlertsNotice
            icon="cloud-offline"
            title={alertsStrings.syncFailedTitle}
            message={alertsStrings.syncFailedMessage}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  scope: { margin: 14, marginTop: 2 },
});
