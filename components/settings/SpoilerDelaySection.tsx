import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { settingsStrings } from '@/constants/strings/settings';
import { useSettings } from '@/hooks/useSettings';
import { SPOILER_DELAYS_SECONDS } from '@/lib/storage/settings';

const DELAY_OPTIONS = SPOILER_DELAYS_SECONDS.map((value) => ({
  value,
  label: settingsStrings.spoilerDelayLabels[value],
}));

export function SpoilerDelaySection() {
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <SectionHeader title={settingsStrings.spoilerDelayTitle} />
      <Card>
        <ListRow
          icon="eye-off"
          title={settingsStrings.spoilerDelayQuestion}
          subtitle={settingsStrings.spoilerDelayMessage}
        />
        <SegmentedControl
          options={DELAY_OPTIONS}
          selectedValue={settings.spoilerDelaySeconds}
          onChange={(spoilerDelaySeconds) => updateSettings({ spoilerDelaySeconds })}
          isInsideCard
          style={styles.control}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  control: { margin: 14, marginTop: 2 },
});
