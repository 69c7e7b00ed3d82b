import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ChartText } from '@/components/wallChart/ChartText';
import { matchStrings } from '@/constants/strings/match';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { useTournament } from '@/contexts/TournamentContext';
import {
  type ColumnKey,
  getZone,
  type HeadToHeadLead,
  listGroupRows,
  listHeadToHeadLeads,
} from '@/lib/wallChart/standings';

import { HeldBackRows } from './HeldBackRows';
import { StandingRow } from './StandingRow';
import { TableHeader } from './TableHeader';
import { useTableMetrics } from './useTableMetrics';

const RANK_WIDTH = 12;
const COLUMNS: readonly ColumnKey[] = [
  'played',
  'won',
  'drawn',
  'lost',
  'gf',
  'ga',
  'goalDifference',
  'points',
];

export const GroupTable = memo(function GroupTable({ group }: { group: string }) {
  const rows = listGroupRows(useTournament().standings, group);
  // The spoiler delay removes the rows of a group with a match in progress.
  const isHeldBack = rows.length === 0;
  const hasStarted = rows.some(({ played }) => played > 0);
  return (
    <Card testID={`group-${group}`}>
      <TableHeader title={matchStrings.groupName(group)} columns={isHeldBack ? [] : COLUMNS} />
      {isHeldBack && <HeldBackRows />}
      {rows.map((row) => (
        <StandingRow
          key={row.teamId}
          row={row}
          rank={row.rank}
          rankWidth={RANK_WIDTH}
          columns={COLUMNS}
          zone={hasStarted ? getZone(row) : undefined}
        />
      ))}
      {listHeadToHeadLeads(rows).map((lead) => (
        <HeadToHeadNote key={lead.teamId} {...lead} />
      ))}
    </Card>
  );
});

function HeadToHeadNote({ teamId, trailingTeamIds }: HeadToHeadLead) {
  const { findTeam } = useTournament();
  const { noteHeight, noteLineCount } = useTableMetrics();
  const getName = (id: number) => findTeam(id)?.name ?? '';
  return (
    <View style={{ height: noteHeight }}>
      <Divider />
      <View style={styles.note}>
        <Icon name="swap-vertical" size={16} color="textSecondary" />
        <ChartText
          numberOfLines={noteLineCount}
          variant="caption"
          color="textSecondary"
          style={styles.noteText}
        >
          {wallChartStrings.aheadOnHeadToHead(getName(teamId), trailingTeamIds.map(getName))}
        </ChartText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: 12 },
  noteText: { flex: 1 },
});
