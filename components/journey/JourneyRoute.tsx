import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { journeyStrings } from '@/constants/strings/journey';
import { matchStrings } from '@/constants/strings/match';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import type { Journey, Team } from '@/lib/api/types';
import { formatGroupSummary } from '@/lib/journey/format';
import { type JourneySection, listSections, selectRoute } from '@/lib/journey/sections';

import { NODE_SIZE, RouteRail } from './RouteRail';
import { RouteSwitch } from './RouteSwitch';
import { StepRow } from './StepRow';

/** The stages from the group to the final, joined by the team's path. */
export function JourneyRoute({ journey, team }: { journey: Journey; team: Team }) {
  const { standings, findTeam } = useTournament();
  const [chosenRank, setChosenRank] = useState<number>();
  const route = selectRoute(journey.projectedRoutes, chosenRank);
  const sections = listSections(journey, route);
  const standing = standings.find(({ teamId }) => teamId === team.id);
  const champion = findTeam(journey.championTeamId);

  function formatTitle({ stage, steps }: JourneySection): string {
    if (stage === 'GROUP') return formatGroupSummary(team.group, standing);
    const stageName = matchStrings.stages[stage];
    const isOthersFinal = stage === 'FINAL' && steps.length === 0 && champion;
    return isOthersFinal ? `${stageName} · ${journeyStrings.wonBy(champion.name)}` : stageName;
  }

  return (
    <View style={styles.route}>
      {sections.map((section, index) => (
        <View key={section.stage} style={styles.section}>
          <RouteRail {...section} nextState={sections[index + 1]?.state} />
          <View style={styles.content}>
            <View style={styles.title}>
              <Text
                role="heading"
                variant="label"
                color={section.state === 'CURRENT' ? 'teamAccent' : 'textSecondary'}
              >
                {formatTitle(section)}
              </Text>
            </View>
            {section.steps.length > 0 && <StepCard section={section} teamId={team.id} />}
            {section.stage === 'GROUP' && route && (
              <RouteSwitch
                routes={journey.projectedRoutes}
                selectedRoute={route}
                onChange={setChosenRank}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

function StepCard({ section: { steps }, teamId }: { section: JourneySection; teamId: number }) {
  const { colors } = useTheme();
  const { findMatch } = useTournament();
  const hasNextStep = steps.some(({ state }) => state === 'NEXT');
  return (
    <Card style={[styles.card, { borderColor: hasNextStep ? colors.teamLine : colors.surface }]}>
      {steps.map((step, index) => {
        const match = findMatch(step.matchId);
        return (
          <Fragment key={step.matchId}>
            {index > 0 && <Divider />}
            {match && <StepRow step={step} match={match} teamId={teamId} />}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  route: { marginTop: 14 },
  section: { flexDirection: 'row', gap: 12 },
  content: { flex: 1, paddingBottom: 12 },
  title: { minHeight: NODE_SIZE, justifyContent: 'center', marginBottom: 2 },
  card: { borderWidth: 2 },
});
