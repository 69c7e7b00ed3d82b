import { useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { IndexBar } from '@/components/wallChart/IndexBar';
import { matchStrings } from '@/constants/strings/match';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useTournament } from '@/contexts/TournamentContext';
import { listGroupNames } from '@/lib/wallChart/standings';

import { GroupTable } from './GroupTable';
import { TableLegend } from './TableLegend';

/** A table becomes the selected one when its top is this close to the top of the list. */
const SELECTION_DISTANCE = 100;

/** The twelve tables, opened at `followedGroup`. */
export function GroupsView({ followedGroup }: { followedGroup: string }) {
  const groups = listGroupNames(useTournament().teams);
  const followedIndex = groups.indexOf(followedGroup);
  const [selectedIndex, setSelectedIndex] = useState(followedIndex);
  const scrollRef = useRef<ScrollView>(null);
  const tableOffsets = useRef<number[]>([]);

  function scrollToTable(index: number): void {
    setSelectedIndex(index);
    scrollRef.current?.scrollTo({ y: tableOffsets.current[index], animated: false });
  }

  function recordOffset(index: number, offset: number): void {
    const isFirstLayout = tableOffsets.current[index] === undefined;
    tableOffsets.current[index] = offset;
    if (isFirstLayout && index === followedIndex) scrollToTable(index);
  }

  function selectVisibleTable({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    const selectionOffset = contentOffset.y + SELECTION_DISTANCE;
    const passedCount = tableOffsets.current.filter((offset) => offset <= selectionOffset).length;
    const topIndex = Math.max(passedCount - 1, 0);
    // The last tables cannot scroll to the top, so a jump to one of them keeps its selection.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    setSelectedIndex((index) => (isAtEnd ? Math.max(index, topIndex) : topIndex));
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
      <ScrollView
        ref={scrollRef}
        onScroll={({ nativeEvent }) => selectVisibleTable(nativeEvent)}
        scrollEventThrottle={50}
        refreshControl={<PullToRefresh />}
      >
        {groups.map((group, index) => (
          <View
            key={group}
            onLayout={({ nativeEvent }) => recordOffset(index, nativeEvent.layout.y)}
            style={styles.table}
          >
            <GroupTable group={group} />
            {index === followedIndex && <TableLegend zones={['DIRECT', 'THIRD']} />}
          </View>
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  table: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
});
