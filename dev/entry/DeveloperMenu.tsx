import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { BRAND_AMBER, SCREEN_MARGIN } from '@/constants/tokens';
import type { FakeBillingGateway } from '@/dev/fakes/FakeBillingGateway';
import type { FakeCalendarGateway } from '@/dev/fakes/FakeCalendarGateway';
import type { FakePushGateway } from '@/dev/fakes/FakePushGateway';
import type { FakeTrackingGateway } from '@/dev/fakes/FakeTrackingGateway';

const PURCHASE_OUTCOMES = ['PURCHASED', 'PENDING', 'CANCELLED', 'FAILED', 'UNAVAILABLE'] as const;
const REPLAY_ACTIONS = [
  { label: 'Score a goal', path: 'goal', body: {} },
  { label: 'Disallow the last goal', path: 'disallow-goal', body: {} },
  { label: 'Skip 10 minutes', path: 'advance', body: { minutes: 10 } },
];

interface Fakes {
  billing: FakeBillingGateway;
  calendar: FakeCalendarGateway;
  push: FakePushGateway;
  tracking: FakeTrackingGateway;
}

function setPermissions({ push, calendar, tracking }: Fakes, isAllowed: boolean): void {
  push.isPermissionGranted = isAllowed;
  push.shouldGrantPermission = isAllowed;
  calendar.allowsPermission = isAllowed;
  tracking.allowsPermission = isAllowed;
}

function setPurchaseOutcome({ billing }: Fakes, outcome: (typeof PURCHASE_OUTCOMES)[number]): void {
  billing.purchaseOutcome = outcome;
}

export function DeveloperMenu({ stubUrl, fakes }: { stubUrl: string; fakes: Fakes }) {
  const [isOpen, setIsOpen] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [arePermissionsDenied, setArePermissionsDenied] = useState(false);
  const [selectedOutcome, setSelectedOutcome] = useState(fakes.billing.purchaseOutcome);

  async function sendReplayAction({ path, body }: (typeof REPLAY_ACTIONS)[number]): Promise<void> {
    const response = await fetch(`${stubUrl}/control/${path}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    setErrorMessage(response.ok ? undefined : await response.text());
    setIsOpen(!response.ok);
  }

  if (!isOpen) {
    return (
      <Touchable aria-label="Developer menu" onPress={() => setIsOpen(true)} style={styles.handle}>
        <Icon name="construct" size={14} color="textOnTeam" />
      </Touchable>
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Sheet title="Developer menu" onClose={() => setIsOpen(false)}>
        <ScrollView contentContainerStyle={styles.content}>
          {REPLAY_ACTIONS.map((action) => (
            <Button
              key={action.path}
              label={action.label}
              variant="raised"
              onPress={() => void sendReplayAction(action)}
            />
          ))}
          {errorMessage !== undefined && <Text color="statusError">{errorMessage}</Text>}
          <SwitchRow
            title="Deny permissions"
            subtitle="Alerts, calendar and tracking"
            isOn={arePermissionsDenied}
            onChange={(isDenied) => {
              setPermissions(fakes, !isDenied);
              setArePermissionsDenied(isDenied);
            }}
          />
          <SectionHeader title="Next purchase" />
          <View style={styles.outcomes}>
            {PURCHASE_OUTCOMES.map((outcome) => (
              <Chip
                key={outcome}
                label={outcome.toLowerCase()}
                isSelected={outcome === selectedOutcome}
                onPress={() => {
                  setPurchaseOutcome(fakes, outcome);
                  setSelectedOutcome(outcome);
                }}
              />
            ))}
          </View>
          <Button
            label="Make the store account own the purchase"
            variant="raised"
            onPress={() =>
              void fakes.billing.setAccountOwnership(true).then(() => setIsOpen(false))
            }
          />
        </ScrollView>
      </Sheet>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    paddingHorizontal: 4,
    paddingVertical: 15,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: BRAND_AMBER,
  },
  content: { gap: 8, padding: SCREEN_MARGIN },
  outcomes: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
});
