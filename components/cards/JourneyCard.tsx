import { StyleSheet, View } from 'react-native';

import { cardStrings } from '@/constants/strings/cards';
import { commonStrings } from '@/constants/strings/common';
import { journeyStrings } from '@/constants/strings/journey';
import { matchStrings } from '@/constants/strings/match';
import { CARD_RADIUS, NEAR_BLACK } from '@/constants/tokens';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Journey, Team } from '@/lib/api/types';
import { calculateRecord } from '@/lib/journey/calculateRecord';
import { formatJourneyHeadline, listRecordFigures } from '@/lib/journey/format';
import { listConfirmedSteps } from '@/lib/journey/listConfirmedSteps';

import { CardFrame } from './CardFrame';
import { CARD_UNIT } from './cardScale';
import { CardText } from './CardText';
import { JourneyCardRow } from './JourneyCardRow';

/** In grid units. */
const ROUTE_HEIGHT = 288;
const MAX_ROW_HEIGHT = 84;

export function JourneyCard({ team, journey }: { team: Team; journey: Journey }) {
  const { standings, findMatch } = useTournament();
  const steps = listConfirmedSteps(journey);
  const rowHeight = Math.min(ROUTE_HEIGHT / steps.length, MAX_ROW_HEIGHT);
  const isGroupLive = standings.some(({ teamId, isLive }) => teamId === team.id && isLive);
  const subtitle = commonStrings.openJourney(team.name);

  return (
    <CardFrame
      team={team}
      title={formatJourneyHeadline(journey, team)}
      subtitle={isGroupLive ? cardStrings.asItStands(subtitle) : subtitle}
    >
      <View style={styles.panel}>
        <View style={styles.route}>
          {steps.map((step, index) => {
            const match = findMatch(step.matchId);
            return (
              match && (
                <JourneyCardRow
                  key={step.matchId}
                  step={step}
                  match={match}
                  teamId={team.id}
                  height={rowHeight}
                  isFirst={index === 0}
                  isLast={index === steps.length - 1}
                />
              )
            );
          })}
        </View>
        <RecordStrip team={team} />
      </View>
    </CardFrame>
  );
}

/** The record, or the team's group and ranking until it has a result. */
function RecordStrip({ team }: { team: Team }) {
  const { colors } = useTheme();
  const figures = listRecordFigures(calculateRecord(useTournament().matches, team.id));
  return (
    <View style={[styles.record, { backgroundColor: colors.surface }]}>
      {figures.length === 0 && (
        <CardText size={17}>
          {`${matchStrings.groupName(team.group)} · ${journeyStrings.worldRanking(team.worldRanking)}`}
        </CardText>
      )}
      {figures.map(({ label, value }) => (
        <View key={label} style={styles.figure}>
          <CardText size={21}>{value}</CardText>
          <CardText size={12} color="textSecondary">
            {label.toUpperCase()}
          </CardText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: CARD_RADIUS * CARD_UNIT,
    backgroundColor: NEAR_BLACK,
  },
  route: { flex: 1, justifyContent: 'center', paddingHorizontal: 16 * CARD_UNIT },
  record: {
    height: 38 * CARD_UNIT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 4 * CARD_UNIT },
});
