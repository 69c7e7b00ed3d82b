import { useRef, useState } from 'react';
import { FlatList, type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { IndexBar } from '@/components/wallChart/IndexBar';
import { matchStrings } from '@/constants/strings/match';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTournament } from '@/contexts/TournamentContext';
import { listGroupNames } from '@/lib/wallChart/standings';
import { listTableFrames, type TableFrame } from '@/lib/wallChart/tableLayout';

import { GroupTable } from './GroupTable';
import { TableLegend } from './TableLegend';
import { useTableMetrics } from './useTableMetrics';

/** A table becomes the selected one when its top is this close to the top of the list. */
const SELECTION_DISTANCE = 100;
/** Fills the tallest phone. */
const INITIAL_TABLE_COUNT = 3;

/** The twelve tables, opened at `followedGroup`. */
export function GroupsView({ followedGroup }: { followedGroup: string }) {
  const { teams, standings } = useTournament();
  const metrics = useTableMetrics();
  const groups = listGroupNames(teams);
  const frames = listTableFrames({ groups, standings, legendGroup: followedGroup, metrics });
  const followedIndex = groups.indexOf(followedGroup);
  const [selectedIndex, setSelectedIndex] = useState(followedIndex);
  const listRef = useRef<FlatList<TableFrame>>(null);

  function scrollToTable(index: number): void {
    setSelectedIndex(index);
    listRef.current?.scrollToIndex({ index, animated: false });
  }

  function selectVisibleTable({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const selectionOffset = contentOffset.y + SELECTION_DISTANCE;
    const passedCount = frames.filter(({ offset }) => offset <= selectionOffset).length;
    const topIndex = Math.max(passedCount - 1, 0);
    // The last tables cannot scroll to the top, so a jump to one of them keeps its selection.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    setSelectedIndex((index) => (isAtEnd ? Math.max(index, topIndex) : topIndex));
  }

  function renderTable({ item: { group, length } }: { item: TableFrame }) {
    return (
      <View style={[styles.table, { height: length }]}>
        <GroupTable group={group} />
        {group === followedGroup && <TableLegend zones={['DIRECT', 'THIRD']} />}
      </View>
    );
  }

  return (
    <>
      <IndexBar
        items={groups.map((group) => ({
          label: group,
          spokenLabel: matchStrings.groupName(group),
        }))}
        selectedIndex={selectedIndex}
        onSelect={scrollToTable}
      />
      <FlatList
        ref={listRef}
        testID="group-list"
        data={frames}
        renderItem={renderTable}
        keyExtractor={({ group }) => group}
        getItemLayout={(_, index) => ({
          index,
          offset: frames[index]?.offset ?? 0,
          length: frames[index]?.length ?? 0,
        })}
        initialScrollIndex={followedIndex}
        initialNumToRender={INITIAL_TABLE_COUNT}
        // The default window spans all tables. They mount in small batches, and then stay mounted.
        maxToRenderPerBatch={2}
        onScroll={({ nativeEvent }) => selectVisibleTable(nativeEvent)}
        scrollEventThrottle={16}
        refreshControl={<PullToRefresh />}
      />
    </>
  );
}

const styles = StyleSheet.create({ table: { paddingHorizontal: SCREEN_MARGIN } });
