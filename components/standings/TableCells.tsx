import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ChartText } from '@/components/wallChart/ChartText';
import { useChartLayout } from '@/components/wallChart/useChartLayout';
import { wallChartStrings } from '@/constants/strings/wallChart';
import type { Standing } from '@/lib/api/types';
import { type ColumnKey, formatCell } from '@/lib/wallChart/standings';

/** On a screen of `BASE_SCREEN_WIDTH`. Columns grow with the screen, or with the text. */
const COLUMN_WIDTHS: Record<ColumnKey, number> = {
  group: 26,
  played: 15,
  won: 15,
  drawn: 15,
  lost: 15,
  gf: 20,
  ga: 20,
  goalDifference: 25,
  points: 23,
};
const BASE_SCREEN_WIDTH = 312;

interface TableCellsProps {
  columns: readonly ColumnKey[];
  /** Without it, the cells are the column headings. */
  row?: Standing;
}

export function TableCells({ columns, row }: TableCellsProps) {
  const { scale, density } = useChartLayout();
  const widthFactor = Math.max(useWindowDimensions().width / BASE_SCREEN_WIDTH, scale);
  const isRegular = density === 'regular';
  const pointsColor = row?.isLive ? 'statusLive' : 'textPrimary';
  return (
    <View aria-hidden={!row} style={styles.cells}>
      {columns.map((column) => {
        const style = { width: COLUMN_WIDTHS[column] * widthFactor };
        const isPoints = column === 'points';
        const valueVariant = isRegular ? 'body' : 'caption';
        return row ? (
          <ChartText
            key={column}
            variant={isPoints ? 'button' : valueVariant}
            color={isPoints ? pointsColor : 'textSecondary'}
            isCentered
            style={style}
          >
            {formatCell(row, column)}
          </ChartText>
        ) : (
          <ChartText key={column} variant="micro" color="textSecondary" isCentered style={style}>
            {wallChartStrings.columns[column].short}
          </ChartText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
