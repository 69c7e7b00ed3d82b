import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PlayerAvatar } from '@/components/squad/PlayerAvatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { PILL_RADIUS, WHITE } from '@/constants/tokens';
import { ThemeProvider } from '@/contexts/ThemeContext';
import type { Player } from '@/lib/api/types';
import { fitFontSize } from '@/lib/cards/fitFontSize';
import { wrapName } from '@/lib/lineup/wrapName';
import { getInitials, getShortName } from '@/lib/squad/players';

import { Shirt } from './Shirt';

const FIGURE_HEIGHT = 40;
const LABEL_HEIGHT = 19;
const LABEL_FONT_SIZE = 14;
const LABEL_PADDING = 6;
export const MARKER_HEIGHT = FIGURE_HEIGHT + 1 + LABEL_HEIGHT;

interface PlayerMarkerProps {
  /** Null for a starter who is absent from the squad. */
  player: Player | null;
  width: number;
  scale?: number;
  hasPhoto?: boolean;
  /** A name that would be smaller takes two lines. A card passes 0, since an image can be enlarged. */
  minFontSize?: number;
  /** Badges, which position themselves on the figure. */
  children?: ReactNode;
}

export function PlayerMarker(props: PlayerMarkerProps) {
  const { player, width, scale = 1, hasPhoto, minFontSize = 11, children } = props;
  const name = getShortName(player);
  const mark = player ? String(player.number ?? getInitials(player.name)) : '';
  const textWidth = width - 4 * scale;
  const oneLineFontSize = fitFontSize(name, textWidth, LABEL_FONT_SIZE * scale);
  const isWrapped = oneLineFontSize < minFontSize;
  const fontSize = isWrapped ? minFontSize : oneLineFontSize;
  // A long name gives up the label's padding before it gives up font size.
  const hasRoom = fitFontSize(name, textWidth - 2 * LABEL_PADDING * scale, fontSize) === fontSize;

  return (
    <View style={[styles.marker, { gap: scale }]}>
      <View>
        {player && hasPhoto ? (
          <PlayerAvatar player={player} size={FIGURE_HEIGHT * scale} />
        ) : (
          <Shirt mark={mark} height={FIGURE_HEIGHT * scale} />
        )}
        {children}
      </View>
      <View
        style={[
          styles.label,
          {
            minHeight: LABEL_HEIGHT * scale,
            paddingHorizontal: (hasRoom ? LABEL_PADDING : 1.5) * scale,
            borderRadius: 6 * scale,
          },
        ]}
      >
        <Text
          variant="figure"
          allowFontScaling={false}
          numberOfLines={isWrapped ? 2 : 1}
          isCentered
          style={[styles.name, { fontSize, lineHeight: fontSize * 1.3 }]}
        >
          {isWrapped ? wrapName(name) : name}
        </Text>
      </View>
    </View>
  );
}

export function EmptyMarker({ position }: { position: string }) {
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.marker}>
        <View style={styles.emptyFigure}>
          <Icon name="add" size={22} />
        </View>
        <Text variant="captionStrong" allowFontScaling={false} style={styles.position}>
          {position}
        </Text>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center' },
  label: { maxWidth: '100%', justifyContent: 'center', backgroundColor: 'rgba(5, 14, 25, 0.82)' },
  name: { color: WHITE },
  emptyFigure: {
    width: FIGURE_HEIGHT,
    height: FIGURE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: WHITE,
    borderRadius: PILL_RADIUS,
    backgroundColor: '#2F6C46',
  },
  position: { marginTop: 3 },
});
