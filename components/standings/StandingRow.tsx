import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LiveDot } from '@/components/live/LiveDot';
import { Flag } from '@/components/team/Flag';
import { Touchable } from '@/components/ui/Touchable';
import { ChartText } from '@/components/wallChart/ChartText';
import { useChartLayout } from '@/components/wallChart/useChartLayout';
import { journeyStrings } from '@/constants/strings/journey';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { useTheme } from '@/contexts/ThemeContext';
import { useTournament } from '@/contexts/TournamentContext';
import { useFollowedTeam } from '@/hooks/useFollowState';
import type { Standing, Team } from '@/lib/api/types';
import { formatScore } from '@/lib/match/format';
import { orientScore } from '@/lib/match/orientScore';
import { getTeamPerspective } from '@/lib/match/outcome';
import { involvesTeam, isInProgress } from '@/lib/match/status';
import { type ColumnKey, formatCell, type Zone } from '@/lib/wallChart/standings';

import { QualificationMark } from './QualificationMark';
import { TableCells } from './TableCells';
import { ZONE_COLORS } from './TableLegend';
import { useTableMetrics } from './useTableMetrics';

/** A row with a live score has one line for the name. A longer name gives way to the team's code. */
const MAX_LIVE_NAME_LENGTHS = { regular: 13, compact: 11, narrow: 13 };

interface StandingRowProps {
  row: Standing;
  rank: number;
  /** The width of the rank at normal text size. */
  rankWidth: number;
  columns: readonly ColumnKey[];
  zone: Zone | undefined;
}

function describeRow({ row, rank, columns }: StandingRowProps, team: Team): string {
  const parts = [
    `${journeyStrings.formatRank(rank)}, ${team.name}`,
    team.qualification !== 'UNDECIDED' && wallChartStrings.qualifications[team.qualification],
    row.isLive && wallChartStrings.playingNow,
    ...columns.map((key) => `${wallChartStrings.columns[key].spoken} ${formatCell(row, key)}`),
  ];
  return parts.filter(Boolean).join(', ');
}

/** Opens the team's squad. */
export function StandingRow(props: StandingRowProps) {
  const { row, rank, rankWidth, columns, zone } = props;
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { scale, density } = useChartLayout();
  const { rowHeight } = useTableMetrics();
  const isFollowed = useFollowedTeam().id === row.teamId;
  const team = useTournament().findTeam(row.teamId);
  if (!team) return null;

  const isStacked = density === 'narrow';
  const isAbbreviated = row.isLive && team.name.length > MAX_LIVE_NAME_LENGTHS[density];
  return (
    <Touchable
      aria-label={describeRow(props, team)}
      aria-selected={isFollowed}
      onPress={() => navigation.navigate('TeamSquad', { teamId: team.id })}
      pressedScale={1}
      style={[
        styles.row,
        { height: rowHeight },
        !isStacked && styles.inline,
        isFollowed && { backgroundColor: colors.teamTint },
      ]}
    >
      {zone && <View style={[styles.zone, { backgroundColor: colors[ZONE_COLORS[zone]] }]} />}
      <View style={[styles.team, !isStacked && styles.inlineTeam]}>
        <ChartText
          variant="caption"
          color="textSecondary"
          isCentered
          style={{ width: rankWidth * scale }}
        >
          {rank}
        </ChartText>
        <View>
          <Flag team={team} size={density === 'compact' ? 20 : 24} />
          {team.qualification !== 'UNDECIDED' && (
            <View style={styles.mark}>
              <QualificationMark qualification={team.qualification} />
            </View>
          )}
        </View>
        <View style={[styles.texts, isStacked && styles.stackedTexts]}>
          <ChartText
            variant={density === 'compact' ? 'captionStrong' : 'bodyStrong'}
            color={team.qualification === 'OUT' ? 'textSecondary' : 'textPrimary'}
            numberOfLines={isStacked || row.isLive ? 1 : 2}
            style={styles.name}
          >
            {isAbbreviated ? team.code : team.name}
          </ChartText>
          {row.isLive && <LiveScore teamId={team.id} />}
        </View>
      </View>
      <TableCells columns={columns} row={row} />
    </Touchable>
  );
}

/** From the snapshot, so that the score and the table's figures change together. */
function LiveScore({ teamId }: { teamId: number }) {
  const { matches, findTeam } = useTournament();
  const match = matches.find((item) => involvesTeam(item, teamId) && isInProgress(item));
  if (!match) return null;
  const { side, opponentSide } = getTeamPerspective(match, teamId);
  const { homeGoals, awayGoals } = orientScore(match, side);
  const opponentCode = findTeam(match[`${opponentSide}TeamId`])?.code ?? '';
  return (
    <View style={styles.liveScore}>
      <LiveDot />
      <ChartText variant="micro" color="statusLive">
        {formatScore(homeGoals, awayGoals)} {journeyStrings.versus(opponentCode)}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: 8 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  zone: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 3 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  inlineTeam: { flex: 1 },
  mark: { position: 'absolute', right: -5, bottom: -5 },
  texts: { flex: 1, marginLeft: 4 },
  stackedTexts: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  name: { flexShrink: 1 },
  liveScore: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
