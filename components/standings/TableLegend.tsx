import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorToken, Text } from '@/components/ui/Text';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { useTheme } from '@/contexts/ThemeContext';
import type { Zone } from '@/lib/wallChart/standings';

import { QualificationMark } from './QualificationMark';

export const ZONE_COLORS: Record<Zone, ColorToken> = {
  DIRECT: 'statusLive',
  THIRD: 'statusWarning',
};

export function TableLegend({ zones }: { zones: readonly Zone[] }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {zones.map((zone) => (
        <LegendItem key={zone} label={wallChartStrings.zones[zone]}>
          <View style={[styles.swatch, { backgroundColor: colors[ZONE_COLORS[zone]] }]} />
        </LegendItem>
      ))}
      <View style={styles.marks}>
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
      <Text variant="micro" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: 4,
    paddingTop: 10,
  },
  marks: { flexDirection: 'row', gap: 10 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  swatch: { width: 3, height: 12, borderRadius: 2 },
});
