import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/constants/strings/common';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. iOS shows only one at a time. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable aria-hidden onPress={onClose} style={styles.dismissArea} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="score" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
          </View>
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { title, message, confirmLabel, cancelLabel, isDestructive, onConfirm, onCancel } = props;
  return (
    <Sheet title={title} onClose={onCancel}>
      <View style={styles.confirmation}>
        <Text color="textSecondary" style={styles.message}>
          {message}
        </Text>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? commonStrings.cancel} variant="raised" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(2, 6, 12, 0.6)' },
  dismissArea: { flexGrow: 1, minHeight: 96 },
  sheet: { flexShrink: 1, borderTopLeftRadius: 24, borderTopRightRadius: 24, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 12,
    paddingBottom: 4,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 6,
  },
  title: { flex: 1 },
  confirmation: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 0 },
  message: { marginBottom: 12 },
});
