import { StyleSheet, TextInput, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { lineupStrings } from '@/constants/strings/lineup';
import { fontFamilies, SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_TITLE_LENGTH } from '@/lib/lineup/storedLineups';

interface TitleSheetProps {
  title: string;
  /** The title that applies while the field is blank. */
  placeholder: string;
  onChange: (title: string) => void;
  onClose: () => void;
}

export function TitleSheet({ title, placeholder, onChange, onClose }: TitleSheetProps) {
  const { colors, scheme } = useTheme();
  return (
    <Sheet title={lineupStrings.titleHeading} onClose={onClose}>
      <View style={styles.form}>
        <View style={styles.labelRow}>
          <Text variant="captionStrong">{lineupStrings.titleLabel}</Text>
          <Text variant="caption" color="textSecondary">
            {lineupStrings.titleLength(title.length, MAX_TITLE_LENGTH)}
          </Text>
        </View>
        <TextInput
          aria-label={lineupStrings.titleLabel}
          value={title}
          placeholder={placeholder}
          placeholderTextColor={colors.textSecondary}
          maxLength={MAX_TITLE_LENGTH}
          autoFocus
          returnKeyType="done"
          keyboardAppearance={scheme}
          onChangeText={onChange}
          onSubmitEditing={onClose}
          style={[
            styles.input,
            { color: colors.textPrimary, backgroundColor: colors.surfaceRaised },
          ]}
        />
        <Button label={lineupStrings.done} onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  form: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 4 },
  labelRow: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: 48,
    marginBottom: 8,
    paddingHorizontal: 14,
    borderRadius: 14,
    fontFamily: fontFamilies.semiBold,
    fontSize: 17,
  },
});
