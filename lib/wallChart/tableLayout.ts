import { textVariants } from '@/constants/tokens';
import type { Standing } from '@/lib/api/types';

import { listGroupRows, listHeadToHeadLeads } from './standings';

export const ROWS_PER_GROUP = 4;
export const TITLE_LINE_HEIGHT = 24;

const TABLE_GAP = 12;
const MIN_ROW_HEIGHT = 46;

export interface ChartLayout {
  /** The font scale that tables and bracket cards follow. */
  scale: number;
  /** Compact has smaller names. Narrow has no room for a name beside its figures. */
  density: 'regular' | 'compact' | 'narrow';
}

export interface TableMetrics {
  headerHeight: number;
  rowHeight: number;
  noteHeight: number;
  noteLineCount: number;
  /** The legend of a group table, which has two lines. */
  legendHeight: number;
}

export interface TableFrame {
  group: string;
  offset: number;
  length: number;
}

/** Each part of a table has a fixed height, so a list can position tables that it has not rendered. */
export function calculateTableMetrics({ scale, density }: ChartLayout): TableMetrics {
  const { bodyStrong, caption, micro } = textVariants;
  const calculateHeight = (textHeight: number, padding: number) =>
    Math.ceil(textHeight * scale + padding);
  const isStacked = density === 'narrow';
  const rowLineHeight = density === 'compact' ? caption.lineHeight : bodyStrong.lineHeight;
  const noteLineCount = density === 'regular' ? 2 : 3;
  return {
    headerHeight: calculateHeight(TITLE_LINE_HEIGHT + (isStacked ? micro.lineHeight : 0), 20),
    rowHeight: Math.max(calculateHeight(2 * rowLineHeight, isStacked ? 12 : 6), MIN_ROW_HEIGHT),
    noteHeight: calculateHeight(noteLineCount * caption.lineHeight, 8),
    noteLineCount,
    legendHeight: calculateHeight(2 * micro.lineHeight, 14),
  };
}

interface TableFrameOptions {
  groups: readonly string[];
  standings: readonly Standing[];
  /** The group whose table the legend follows. */
  legendGroup: string;
  metrics: TableMetrics;
}

/** The position of each table in the list, with the gap below it. */
export function listTableFrames(options: TableFrameOptions): TableFrame[] {
  const { groups, standings, legendGroup, metrics } = options;
  const frames: TableFrame[] = [];
  let offset = 0;
  for (const group of groups) {
    const noteCount = listHeadToHeadLeads(listGroupRows(standings, group)).length;
    const length =
      metrics.headerHeight +
      ROWS_PER_GROUP * metrics.rowHeight +
      noteCount * metrics.noteHeight +
      (group === legendGroup ? metrics.legendHeight : 0) +
      TABLE_GAP;
    frames.push({ group, offset, length });
    offset += length;
  }
  return frames;
}
