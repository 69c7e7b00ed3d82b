import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SCREEN_MARGIN, textVariants } from '@/constants/tokens';
import { fitFontSize } from '@/lib/cards/fitFontSize';

import { estimateBadgeWidth, HeroBadge, type HeroBadgeProps } from './HeroBadge';

/** Includes the gaps on both sides. */
const EMBLEM_WIDTH = 48;
const MIN_TITLE_SIZE = 26;
const MIN_TITLE_SIZE_BESIDE_BADGE = 34;

/** The badge moves up beside the label when it would make the title too small. */
function useTitleLayout(
  title: string,
  badgeText = '',
): { fontSize: number; isBadgeBesideTitle: boolean } {
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = width - 2 * SCREEN_MARGIN - EMBLEM_WIDTH;
  const fitTitle = (availableWidth: number) =>
    fitFontSize(title, availableWidth, textVariants.display.fontSize);
  const sizeBesideBadge = fitTitle(rowWidth - estimateBadgeWidth(badgeText, fontScale));
  const isBadgeBesideTitle = sizeBesideBadge >= MIN_TITLE_SIZE_BESIDE_BADGE;
  const fontSize = isBadgeBesideTitle ? sizeBesideBadge : fitTitle(rowWidth);
  return { fontSize: Math.floor(Math.max(fontSize, MIN_TITLE_SIZE)), isBadgeBesideTitle };
}

interface HeroPanelProps {
  label: string;
  title: string;
  detail: string;
  /** A flag or an icon after the title. */
  emblem?: ReactNode;
  badge?: HeroBadgeProps;
  spokenLabel?: string;
  onPress: () => void;
}

/** The main statement of Home's hero. */
export function HeroPanel(props: HeroPanelProps) {
  const { label, title, detail, emblem, badge, spokenLabel, onPress } = props;
  const { fontSize, isBadgeBesideTitle } = useTitleLayout(title, badge?.text);
  const badgeElement = badge && <HeroBadge {...badge} />;
  return (
    <Touchable
      aria-label={spokenLabel ?? `${label}: ${title}. ${detail}`}
      onPress={onPress}
      pressedScale={0.98}
      style={styles.panel}
    >
      <View style={styles.row}>
        <Text variant="label" color="textOnTeam" style={styles.label}>
          {label}
        </Text>
        {!isBadgeBesideTitle && badgeElement}
      </View>
      <View style={styles.row}>
        <View style={styles.heading}>
          <Text
            variant="display"
            color="textOnTeam"
            allowFontScaling={false}
            style={[styles.title, { fontSize, lineHeight: fontSize * 1.2 }]}
          >
            {title}
          </Text>
          {emblem}
        </View>
        {isBadgeBesideTitle && badgeElement}
      </View>
      <Text variant="bodyStrong" color="textOnTeam">
        {detail}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 1, marginTop: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
  label: { flex: 1 },
});
