import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flag } from '@/components/team/Flag';
import { BrandMark } from '@/components/ui/BrandMark';
import { TeamPattern } from '@/components/ui/TeamPattern';
import { cardStrings } from '@/constants/strings/cards';
import { useTheme } from '@/contexts/ThemeContext';
import type { Team } from '@/lib/api/types';

import { CARD_HEIGHT, CARD_MARGIN, CARD_UNIT, CARD_WIDTH } from './cardScale';
import { CardText } from './CardText';

/** In grid units, each with the gap beside it. */
const HEADER_WIDTH = 330;
const FLAG_WIDTH = 46;
const FORMATION_WIDTH = 68;

interface CardFrameProps {
  title: string;
  subtitle: string;
  /** Its flag precedes the title. */
  team?: Team;
  formation?: string;
  children: ReactNode;
}

/** The opaque team-coloured ground of every card, with its heading and the Pennant mark. */
export function CardFrame({ title, subtitle, team, formation, children }: CardFrameProps) {
  const { colors } = useTheme();
  const textWidth =
    HEADER_WIDTH - (team ? FLAG_WIDTH : 0) - (formation === undefined ? 0 : FORMATION_WIDTH);
  return (
    <View style={[styles.card, { backgroundColor: colors.teamPrimary }]}>
      <TeamPattern />
      <View style={styles.header}>
        {team && <Flag team={team} size={38 * CARD_UNIT} hasRing />}
        <View style={styles.texts}>
          <CardText size={team ? 26 : 32} fitWidth={textWidth} color="textOnTeam">
            {title}
          </CardText>
          <CardText size={team ? 14 : 16} fitWidth={textWidth} color="textOnTeam">
            {subtitle}
          </CardText>
        </View>
        {formation !== undefined && (
          <CardText size={22} color="textOnTeam">
            {formation}
          </CardText>
        )}
      </View>
      <View style={styles.body}>{children}</View>
      <View style={styles.footer}>
        <BrandMark size={17 * CARD_UNIT} color="textOnTeam" />
        <CardText size={13} color="textOnTeam">
          {cardStrings.tagline}
        </CardText>
      </View>
      <View style={[styles.stripe, { backgroundColor: colors.teamSecondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH, height: CARD_HEIGHT },
  header: {
    minHeight: 66 * CARD_UNIT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8 * CARD_UNIT,
    paddingHorizontal: CARD_MARGIN,
    paddingVertical: 9 * CARD_UNIT,
  },
  texts: { flex: 1 },
  body: { flex: 1, paddingHorizontal: CARD_MARGIN },
  footer: {
    height: 36 * CARD_UNIT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: CARD_MARGIN,
  },
  stripe: { height: 6 * CARD_UNIT },
});
