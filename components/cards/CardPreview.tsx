import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { cardStrings } from '@/constants/strings/cards';
import { NEAR_BLACK, SCREEN_MARGIN } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';
import { useCardSharing } from '@/hooks/useCardSharing';
import type { Team } from '@/lib/api/types';

import { CARD_HEIGHT, CARD_WIDTH } from './cardScale';

interface CardPreviewProps {
  /** Gives the card its colours. */
  team: Team;
  children: ReactNode;
  /** Shown above the share button. */
  controls?: ReactNode;
  onShared?: () => void;
}

/** Shows a card scaled to the free space, and shares the same view at its full size. */
export function CardPreview({ team, children, controls, onShared }: CardPreviewProps) {
  const { cardRef, isSharing, shareCard } = useCardSharing();
  const [area, setArea] = useState<LayoutRectangle>();
  const scale = area ? Math.min(area.width / CARD_WIDTH, area.height / CARD_HEIGHT) : 1;

  async function share(): Promise<void> {
    if (await shareCard()) onShared?.();
  }

  return (
    <View style={styles.container}>
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        {/* The transform is on a parent, so that it is no part of the captured view. */}
        <View style={[styles.scaled, { opacity: area ? 1 : 0, transform: [{ scale }] }]}>
          <View ref={cardRef} testID="card" collapsable={false} style={styles.card}>
            <ThemeProvider scheme="dark" team={team}>
              {children}
            </ThemeProvider>
          </View>
        </View>
      </View>
      {controls}
      <Button
        label={cardStrings.share}
        icon="share-outline"
        isBusy={isSharing}
        onPress={() => void share()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: 12, padding: SCREEN_MARGIN, paddingTop: 4 },
  area: { flex: 1 },
  scaled: {
    position: 'absolute',
    top: '50%',
    left: '50%',
    marginTop: -CARD_HEIGHT / 2,
    marginLeft: -CARD_WIDTH / 2,
    boxShadow: '0 6px 24px rgba(2, 6, 12, 0.25)',
  },
  card: { width: CARD_WIDTH, height: CARD_HEIGHT, backgroundColor: NEAR_BLACK },
});
