import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { CardRow } from '@/components/ui/Card';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { matchStrings } from '@/constants/strings/match';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useNow } from '@/hooks/useNow';
import type { Match } from '@/lib/api/types';
import { findOpeningDay, groupMatchesByDay, type MatchDay } from '@/lib/match/schedule';
import { involvesTeam } from '@/lib/match/status';

import { MatchListItem, useMatchListItemLayout } from './MatchListItem';

const HEADER_HEIGHT = 50;
const DIVIDER_HEIGHT = 1;

/** A day's header when it has no `match`. */
interface ListItem {
  day: MatchDay;
  match?: Match;
  offset: number;
  length: number;
}

function layOutItems(days: readonly MatchDay[], rowHeight: number): ListItem[] {
  const items: ListItem[] = [];
  let offset = 0;
  for (const day of days) {
    items.push({ day, offset, length: HEADER_HEIGHT });
    offset += HEADER_HEIGHT;
    for (const match of day.matches) {
      const length = match === day.matches[0] ? rowHeight : rowHeight + DIVIDER_HEIGHT;
      items.push({ day, match, offset, length });
      offset += length;
    }
  }
  return items;
}

interface MatchDayListProps {
  matches: readonly Match[];
  highlightedTeamId?: number;
  opensAtToday: boolean;
}

export function MatchDayList({ matches, highlightedTeamId, opensAtToday }: MatchDayListProps) {
  const formatter = useDateFormatter();
  const nowMs = useNow();
  const rowHeight = useMatchListItemLayout().height;
  const days = useMemo(() => groupMatchesByDay(matches, formatter), [matches, formatter]);
  const items = useMemo(() => layOutItems(days, rowHeight), [days, rowHeight]);
  const openingDay = findOpeningDay(days, formatter.getDayIndex(nowMs));

  function renderItem({ item: { day, match } }: { item: ListItem }) {
    if (!match) return <DayHeader firstMatch={day.matches[0]} nowMs={nowMs} />;
    const isHighlighted = highlightedTeamId !== undefined && involvesTeam(match, highlightedTeamId);
    return (
      <CardRow isFirst={match === day.matches[0]} isLast={match === day.matches.at(-1)}>
        <MatchListItem match={match} isHighlighted={isHighlighted} />
      </CardRow>
    );
  }

  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ day, match }) => (match ? `match-${match.id}` : `day-${day.dayIndex}`)}
      getItemLayout={(_, index) => ({
        index,
        offset: items[index]?.offset ?? 0,
        length: items[index]?.length ?? 0,
      })}
      initialScrollIndex={opensAtToday ? items.findIndex(({ day }) => day === openingDay) : 0}
      initialNumToRender={14}
      windowSize={7}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.content}
    />
  );
}

function DayHeader({ firstMatch, nowMs }: { firstMatch: Match; nowMs: number }) {
  const formatter = useDateFormatter();
  const { kickoffUtc, stage } = firstMatch;
  const { isStacked } = useMatchListItemLayout();
  const relativeDay = formatter.getRelativeDayName(kickoffUtc, nowMs);
  // A narrow header has room for one name of the day beside the stage.
  const date = relativeDay && isStacked ? undefined : formatter.formatDay(kickoffUtc);
  return (
    <SectionHeader
      title={[relativeDay, date].filter(Boolean).join(' · ')}
      trailing={
        stage !== 'GROUP' && (
          <Text variant="captionStrong" color="teamAccent" maxFontSizeMultiplier={1.3}>
            {matchStrings.stages[stage]}
          </Text>
        )
      }
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
  header: { height: HEADER_HEIGHT, marginTop: 0, paddingTop: 6 },
});
