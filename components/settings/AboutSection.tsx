import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';
import { settingsStrings } from '@/constants/strings/settings';

export function AboutSection() {
  const version = Constants.expoConfig?.version;
  return (
    <View style={styles.section}>
      <BrandMark color="textSecondary" />
      <Text variant="caption" color="textSecondary" isCentered>
        {settingsStrings.disclaimer}
      </Text>
      {version !== undefined && (
        <Text variant="captionStrong" color="textSecondary">
          {settingsStrings.version(version)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: 10, marginTop: 32, paddingHorizontal: 12 },
});
