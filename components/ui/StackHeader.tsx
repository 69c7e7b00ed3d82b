import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { commonStrings } from '@/constants/strings/common';
import { MIN_TOUCH_SIZE } from '@/constants/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { type ColorToken, Text } from './Text';
import { Touchable } from './Touchable';

interface StackHeaderProps {
  title?: string;
  /** Makes the title a button, marked by a small icon. */
  titleAction?: { label: string; icon: IconName; onPress: () => void };
  /** Takes the place of the title. */
  children?: ReactNode;
  /** Usually one `IconButton`. */
  trailing?: ReactNode;
  color?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

export function StackHeader(props: StackHeaderProps) {
  const { title, titleAction, children, trailing, color, style } = props;
  const navigation = useNavigation();
  const titleText = title !== undefined && (
    <Text
      role={titleAction ? undefined : 'heading'}
      variant="bodyStrong"
      color={color}
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      isCentered
      style={styles.titleText}
    >
      {title}
    </Text>
  );
  return (
    <View style={[styles.header, style]}>
      <IconButton
        icon="chevron-back"
        label={commonStrings.back}
        color={color}
        onPress={() => navigation.goBack()}
      />
      {titleAction ? (
        <Touchable
          aria-label={`${title}, ${titleAction.label}`}
          onPress={titleAction.onPress}
          style={styles.title}
        >
          {titleText}
          <Icon name={titleAction.icon} size={15} color="textSecondary" />
        </Touchable>
      ) : (
        <View style={styles.title}>{children ?? titleText}</View>
      )}
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 6 },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  titleText: { flexShrink: 1 },
  trailing: { minWidth: MIN_TOUCH_SIZE, flexDirection: 'row' },
});
