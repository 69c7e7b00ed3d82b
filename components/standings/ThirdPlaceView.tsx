import { Fragment } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { HeldBackState } from '@/components/live/FreshnessNotice';
import { Card } from '@/components/ui/Card';
import { DashedLine } from '@/components/ui/DashedLine';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Text } from '@/components/ui/Text';
import { ChartText } from '@/components/wallChart/ChartText';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { GROUP_COUNT, QUALIFYING_THIRD_COUNT } from '@/constants/tournament';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { type ColumnKey, listThirdPlaceRows } from '@/lib/wallChart/standings';

import { StandingRow } from './StandingRow';
import { TableHeader } from './TableHeader';
import { TableLegend } from './TableLegend';

const strings = wallChartStrings.thirdPlace;
const RANK_WIDTH = 18;
const COLUMNS: readonly ColumnKey[] = ['group', 'played', 'gf', 'goalDifference', 'points'];

export function ThirdPlaceView() {
  return (
    <ScrollView refreshControl={<PullToRefresh />} contentContainerStyle={styles.content}>
      <ThirdPlaceTable />
    </ScrollView>
  );
}

function ThirdPlaceTable() {
  const { standings } = useTournament();
  const rows = listThirdPlaceRows(standings);
  // The spoiler delay removes a live group's rows, and the other ranks would give them away.
  if (rows.length < GROUP_COUNT) return <HeldBackState />;
  if (standings.every(({ played }) => played === 0)) {
    return (
      <EmptyState icon="podium-outline" title={strings.emptyTitle} message={strings.emptyMessage} />
    );
  }

  return (
    <>
      <Card testID="third-place-table">
        <TableHeader title={strings.title} columns={COLUMNS} />
        {rows.map((row, index) => (
          <Fragment key={row.teamId}>
            {index === QUALIFYING_THIRD_COUNT && <CutLine />}
            <StandingRow
              row={row}
              rank={index + 1}
              rankWidth={RANK_WIDTH}
              columns={COLUMNS}
              zone={index < QUALIFYING_THIRD_COUNT ? 'DIRECT' : undefined}
            />
          </Fragment>
        ))}
      </Card>
      <TableLegend zones={['DIRECT']} />
      <Text variant="caption" color="textSecondary" style={styles.order}>
        {strings.order}
      </Text>
    </>
  );
}

function CutLine() {
  const { colors } = useTheme();
  const line = (
    <DashedLine
      direction="horizontal"
      color={colors.statusWarning}
      thickness={1.5}
      style={styles.line}
    />
  );
  return (
    <View style={styles.cutLine}>
      {line}
      <ChartText variant="label" color="statusWarning">
        {strings.cutLine}
      </ChartText>
      {line}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_MARGIN, paddingTop: 12 },
  order: { marginTop: 8 },
  cutLine: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 4 },
  line: { flex: 1 },
});
