import { matchStrings } from '@/constants/strings/match';
import type { Match } from '@/lib/api/types';
import { formatMatchStatus, formatStageName } from '@/lib/match/format';

const { FT, SCHEDULED } = matchStrings.statuses;

/** The stage, with the status unless that is full time or not started: "FINAL · AET". */
export function formatStepCaption(match: Match): string {
  const stageName = formatStageName(match);
  const status = formatMatchStatus(match);
  const isStatusImplied = status === FT.short || status === SCHEDULED.short;
  return (isStatusImplied ? stageName : `${stageName} · ${status}`).toUpperCase();
}
