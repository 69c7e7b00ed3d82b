import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorToken } from '@/components/ui/Text';
import { ChartText } from '@/components/wallChart/ChartText';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { useTheme } from '@/contexts/ThemeContext';
import type { Zone } from '@/lib/wallChart/standings';

import { QualificationMark } from './QualificationMark';

export const ZONE_COLORS: Record<Zone, ColorToken> = {
  DIRECT: 'statusLive',
  THIRD: 'statusWarning',
};

/** One line per zone. */
export function TableLegend({ zones }: { zones: readonly Zone[] }) {
  const { colors } = useTheme();
  const sectionStyle = zones.length > 1 ? styles.column : styles.row;
  return (
    <View aria-hidden style={styles.legend}>
      <View style={sectionStyle}>
        {zones.map((zone) => (
          <LegendItem key={zone} label={wallChartStrings.zones[zone]}>
            <View style={[styles.swatch, { backgroundColor: colors[ZONE_COLORS[zone]] }]} />
          </LegendItem>
        ))}
      </View>
      <View style={sectionStyle}>
        {(['THROUGH', 'OUT'] as const).map((qualification) => (
          <LegendItem key={qualification} label={wallChartStrings.qualifications[qualification]}>
            <QualificationMark qualification={qualification} />
          </LegendItem>
        ))}
      </View>
    </View>
  );
}

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.item}>
      {children}
      <ChartText numberOfLines={1} variant="micro" color="textSecondary">
        {label}
      </ChartText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: 10,
    paddingHorizontal: 4,
  },
  column: { gap: 4 },
  row: { flexDirection: 'row', gap: 10 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 3, height: 12, borderRadius: 2 },
});
