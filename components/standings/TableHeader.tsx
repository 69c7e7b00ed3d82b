import { StyleSheet, View } from 'react-native';

import { ChartText } from '@/components/wallChart/ChartText';
import { useChartLayout } from '@/components/wallChart/useChartLayout';
import type { ColumnKey } from '@/lib/wallChart/standings';

import { TableCells } from './TableCells';

export function TableHeader({ title, columns }: { title: string; columns: readonly ColumnKey[] }) {
  const isStacked = useChartLayout().density === 'narrow';
  return (
    <View style={[styles.header, !isStacked && styles.inline]}>
      <ChartText role="heading" variant="figure" style={styles.title}>
        {title}
      </ChartText>
      <TableCells columns={columns} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: 12, paddingRight: 8, paddingTop: 12, paddingBottom: 8 },
  inline: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  title: { fontSize: 20, lineHeight: 24 },
});
