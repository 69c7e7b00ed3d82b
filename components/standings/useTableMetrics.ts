import { useChartLayout } from '@/components/wallChart/useChartLayout';
import { calculateTableMetrics, type TableMetrics } from '@/lib/wallChart/tableLayout';

export function useTableMetrics(): TableMetrics {
  return calculateTableMetrics(useChartLayout());
}
