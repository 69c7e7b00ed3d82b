import { type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonStrings } from '@/constants/strings/common';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useIsMotionReduced } from '@/contexts/DeviceSettingsContext';
import { useTheme } from '@/contexts/ThemeContext';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ENTRANCE_DURATION_MS = 200;
const ENTRANCE_DISTANCE = 80;

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. iOS shows only one at a time. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  const [translateY] = useState(() =>
    opacity.interpolate({ inputRange: [0, 1], outputRange: [ENTRANCE_DISTANCE, 0] }),
  );

  useEffect(() => {
    Animated.timing(opacity, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [opacity]);

  // The modal itself is not animated: iOS cannot present one while the previous one animates out.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, { opacity }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Pressable aria-hidden onPress={onClose} style={styles.dismissArea} />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            { backgroundColor: colors.surface, paddingBottom: bottom },
            { opacity, transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="score" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={commonStrings.close} onPress={onClose} />
          </View>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/** A sheet's explanation, above its buttons. */
export function SheetQuestion({ message, children }: { message: string; children: ReactNode }) {
  return (
    <View style={styles.question}>
      <Text color="textSecondary" style={styles.message}>
        {message}
      </Text>
      {children}
    </View>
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
      <SheetQuestion message={message}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          onPress={onConfirm}
        />
        <Button label={cancelLabel ?? commonStrings.cancel} variant="raised" onPress={onCancel} />
      </SheetQuestion>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { backgroundColor: 'rgba(2, 6, 12, 0.6)' },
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
  question: { gap: 8, padding: SCREEN_MARGIN, paddingTop: 0 },
  message: { marginBottom: 12 },
});
