import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/wallChart/ChartText';
import { useChartLayout } from '@/components/wallChart/useChartLayout';
import type { ColumnKey } from '@/lib/wallChart/standings';
import { TITLE_LINE_HEIGHT } from '@/lib/wallChart/tableLayout';

import { TableCells } from './TableCells';
import { useTableMetrics } from './useTableMetrics';

export function TableHeader({ title, columns }: { title: string; columns: readonly ColumnKey[] }) {
  const isStacked = useChartLayout().density === 'narrow';
  const { headerHeight } = useTableMetrics();
  return (
    <View style={[styles.header, !isStacked && styles.inline, { height: headerHeight }]}>
      <ChartText role="heading" variant="figure" style={styles.title}>
        {title}
      </ChartText>
      <TableCells columns={columns} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 12, paddingRight: 8, paddingTop: 4, justifyContent: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { fontSize: 20, lineHeight: TITLE_LINE_HEIGHT },
});
