import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { settingsStrings } from '@/constants/strings/settings';
import { useSettings } from '@/hooks/useSettings';
import { THEME_PREFERENCES } from '@/lib/storage/settings';

const THEME_OPTIONS = THEME_PREFERENCES.map((value) => ({
  value,
  label: settingsStrings.themeLabels[value],
}));

export function ThemeSection() {
  const { settings, updateSettings } = useSettings();
  return (
    <>
      <SectionHeader title={settingsStrings.themeTitle} />
      <SegmentedControl
        options={THEME_OPTIONS}
        selectedValue={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </>
  );
}
