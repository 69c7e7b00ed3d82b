import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Text } from '@/components/ui/Text';
import { SCREEN_MARGIN } from '@/constants/tokens';

interface PickerHeadingProps {
  title: string;
  subtitle: string;
  hasBrandMark?: boolean;
}

export function PickerHeading({ title, subtitle, hasBrandMark }: PickerHeadingProps) {
  return (
    <View style={styles.heading}>
      {hasBrandMark && (
        <View style={styles.brandMark}>
          <BrandMark color="teamAccent" />
        </View>
      )}
      <Text role="heading" variant={hasBrandMark ? 'display' : 'title'} maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SCREEN_MARGIN },
  brandMark: { paddingTop: 18, paddingBottom: 6 },
});
