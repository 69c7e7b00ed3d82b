import { ScrollView, StyleSheet, View } from 'react-native';

import { BottomInset } from '@/components/ui/BottomInset';
import { CardRow } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { StackHeader } from '@/components/ui/StackHeader';
import { Text } from '@/components/ui/Text';
import { privacyStrings } from '@/constants/strings/privacy';
import { SCREEN_MARGIN } from '@/constants/tokens';

export function PrivacyScreen() {
  return (
    <Screen>
      <StackHeader title={privacyStrings.title} />
      <ScrollView contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {privacyStrings.headline}
        </Text>
        <Text color="textSecondary">{privacyStrings.introduction}</Text>
        {privacyStrings.sections.map(({ title, entries }) => (
          <View key={title}>
            <SectionHeader title={title} />
            {entries.map((entry, index) => (
              <CardRow
                key={entry.title}
                isFirst={index === 0}
                isLast={index === entries.length - 1}
              >
                <ListRow icon={entry.icon} title={entry.title} subtitle={entry.detail} />
              </CardRow>
            ))}
          </View>
        ))}
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: 4 },
});
