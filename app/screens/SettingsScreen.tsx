import { ScrollView, StyleSheet } from 'react-native';

import { AdsAndPrivacySection } from '@/components/ads/AdsAndPrivacySection';
import { AlertsSection } from '@/components/alerts/AlertsSection';
import { CalendarSection } from '@/components/calendar/CalendarSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { EarlierJourneysSection } from '@/components/settings/EarlierJourneysSection';
import { SpoilerDelaySection } from '@/components/settings/SpoilerDelaySection';
import { TeamSection } from '@/components/settings/TeamSection';
import { ThemeSection } from '@/components/settings/ThemeSection';
import { BottomInset } from '@/components/ui/BottomInset';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { commonStrings } from '@/constants/strings/common';
import { SCREEN_MARGIN } from '@/constants/tokens';

export function SettingsScreen() {
  return (
    <Screen>
      <StackHeader title={commonStrings.settings} />
      <ScrollView contentContainerStyle={styles.content}>
        <TeamSection />
        <EarlierJourneysSection />
        <ThemeSection />
        <AlertsSection />
        <SpoilerDelaySection />
        <CalendarSection />
        <AdsAndPrivacySection />
        <AboutSection />
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 32 },
});
