import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RootScreenProps } from '@/app/navigation/routes';
import { CompactScore } from '@/components/matchCentre/CompactScore';
import { MatchTabs } from '@/components/matchCentre/MatchTabs';
import { Scoreboard } from '@/components/matchCentre/Scoreboard';
import { TeamGradient } from '@/components/matchCentre/TeamGradient';
import { BottomInset } from '@/components/ui/BottomInset';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { matchCentreStrings } from '@/constants/strings/matchCentre';
import { NEAR_BLACK, SCREEN_MARGIN } from '@/constants/tokens';
import { useTournament } from '@/contexts/TournamentContext';
import { useMatchDetail } from '@/hooks/useMatchDetail';
import { useMatchSummary } from '@/hooks/useMatchSummary';
import type { Match } from '@/lib/api/types';
import { formatStageName } from '@/lib/match/format';
import { hasStarted, selectNewerMatch } from '@/lib/match/status';

/** The scroll offset at which the scoreboard's score has passed under the header. */
const COMPACT_SCORE_OFFSET = 56;

export function MatchCentreScreen({ route }: RootScreenProps<'MatchCentre'>) {
  const match = useTournament().findMatch(route.params.matchId);
  if (match) return <MatchCentre key={match.id} snapshotMatch={match} />;
  return (
    <Screen>
      <StackHeader />
      <EmptyState icon="football-outline" title={matchCentreStrings.notFoundTitle} />
    </Screen>
  );
}

function MatchCentre({ snapshotMatch }: { snapshotMatch: Match }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const [isScoreCompact, setIsScoreCompact] = useState(false);
  const detailState = useMatchDetail(snapshotMatch.id);
  const summary = useMatchSummary(selectNewerMatch(snapshotMatch, detailState.data?.match));
  const { match, home, away } = summary;
  const canShare = hasStarted(match);
  const shareAction = {
    icon: 'share-outline',
    label: matchCentreStrings.shareResult,
    onPress: () => navigation.navigate('CardPreview', { kind: 'RESULT', matchId: match.id }),
  } as const;

  return (
    <Screen heroColor={NEAR_BLACK} isHeroFixed>
      <TeamGradient homeTeam={home.team} awayTeam={away.team} style={{ paddingTop: top }}>
        <StackHeader
          title={`${formatStageName(match)} · ${match.city}`}
          trailing={canShare && <IconButton {...shareAction} />}
        >
          {isScoreCompact ? <CompactScore summary={summary} /> : undefined}
        </StackHeader>
      </TeamGradient>
      <ScrollView
        testID="match-centre"
        onScroll={({ nativeEvent }) =>
          setIsScoreCompact(nativeEvent.contentOffset.y > COMPACT_SCORE_OFFSET)
        }
        scrollEventThrottle={50}
        refreshControl={<PullToRefresh />}
      >
        <Scoreboard summary={summary} events={detailState.data?.events ?? []} />
        <View style={styles.body}>
          <MatchTabs match={match} detailState={detailState} />
          {canShare && (
            <Button {...shareAction} variant={detailState.data ? 'primary' : 'secondary'} />
          )}
        </View>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 12 },
});
