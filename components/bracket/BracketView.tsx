import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SwitchRow } from '@/components/ui/ListRow';
import { IndexBar } from '@/components/wallChart/IndexBar';
import { journeyStrings } from '@/constants/strings/journey';
import { matchStrings } from '@/constants/strings/match';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { KNOCKOUT_STAGES } from '@/constants/tournament';
import { useTournament } from '@/contexts/TournamentContext';
import type { Team } from '@/lib/api/types';
import {
  findOpeningMatch,
  getRoundIndex,
  listBranchesByRound,
  tracePath,
} from '@/lib/wallChart/bracket';

import { BracketContext } from './BracketContext';
import { FinalPage, PlacementMatch } from './FinalPage';
import { RoundPage } from './RoundPage';

const ROUND_ITEMS = KNOCKOUT_STAGES.map((stage) => ({
  label: journeyStrings.shortStages[stage],
  spokenLabel: matchStrings.stages[stage],
}));

/** The knockout rounds as pages that pan sideways, opened at the team's current match. */
export function BracketView({ team }: { team: Team }) {
  const { width } = useWindowDimensions();
  const { matches, projectedPairings } = useTournament();
  const [isProjecting, setIsProjecting] = useState(true);
  const pairings = isProjecting ? projectedPairings : [];
  const path = tracePath(matches, pairings, team);
  const openingMatch = findOpeningMatch(matches, path);
  const [roundIndex, setRoundIndex] = useState(openingMatch ? getRoundIndex(openingMatch) : 0);
  const pagerRef = useRef<ScrollView>(null);
  const branchesByRound = listBranchesByRound(matches);
  const focusMatchIds = openingMatch ? [openingMatch.id, ...path.keys()] : [];

  function showRound(index: number): void {
    setRoundIndex(index);
    pagerRef.current?.scrollTo({ x: index * width, animated: false });
  }

  function renderPage(stage: (typeof KNOCKOUT_STAGES)[number], index: number) {
    const branches = branchesByRound[index];
    if (!branches) return <FinalPage />;
    return (
      <>
        {stage === 'R32' && projectedPairings.length > 0 && (
          <ProjectionSwitch isOn={isProjecting} onChange={setIsProjecting} />
        )}
        <RoundPage
          branches={branches}
          focusMatchIds={focusMatchIds}
          footer={stage === 'SF' && <PlacementMatch stage="THIRD" />}
        />
      </>
    );
  }

  return (
    <BracketContext value={{ path, pairings }}>
      <IndexBar items={ROUND_ITEMS} selectedIndex={roundIndex} onSelect={showRound} />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => showRound(roundIndex)}
        onScroll={({ nativeEvent }) =>
          setRoundIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        scrollEventThrottle={50}
      >
        {KNOCKOUT_STAGES.map((stage, index) => (
          <View key={stage} aria-hidden={index !== roundIndex} style={[styles.page, { width }]}>
            {Math.abs(index - roundIndex) <= 1 && renderPage(stage, index)}
          </View>
        ))}
      </ScrollView>
    </BracketContext>
  );
}

function ProjectionSwitch(props: { isOn: boolean; onChange: (isOn: boolean) => void }) {
  return (
    <Card style={styles.projectionSwitch}>
      <SwitchRow
        {...props}
        leading={<Icon name="hourglass-outline" color="statusWarning" />}
        title={journeyStrings.asItStands}
        subtitle={wallChartStrings.bracket.projectionSubtitle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  page: { height: '100%' },
  projectionSwitch: { marginHorizontal: SCREEN_MARGIN, marginBottom: 6 },
});
