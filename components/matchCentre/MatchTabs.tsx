import { useState } from 'react';

import { MatchLineups } from '@/components/lineup/MatchLineups';
import { FreshnessNotice, HeldBackState } from '@/components/live/FreshnessNotice';
import { LoadErrorState } from '@/components/ui/EmptyState';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { ListSkeleton } from '@/components/ui/Skeleton';
import { matchCentreStrings } from '@/constants/strings/matchCentre';
import type { ResourceState } from '@/hooks/sync/useResource';
import { useSpoilerDelay } from '@/hooks/useLive';
import type { Match, MatchDetail } from '@/lib/api/types';
import { hasStarted } from '@/lib/match/status';

import { FixtureInfo } from './FixtureInfo';
import { StatsTable } from './StatsTable';
import { Timeline } from './Timeline';

const TABS = ['TIMELINE', 'STATS', 'LINEUPS'] as const;
const TAB_OPTIONS = TABS.map((value) => ({ value, label: matchCentreStrings.tabs[value] }));

interface MatchTabsProps {
  match: Match;
  detailState: ResourceState<MatchDetail>;
}

export function MatchTabs({ match, detailState }: MatchTabsProps) {
  const [tab, setTab] = useState<(typeof TABS)[number]>('TIMELINE');
  const { activeDelaySeconds } = useSpoilerDelay();

  function renderTab() {
    const { data: detail, isError, refetch } = detailState;
    if (tab === 'TIMELINE' && !hasStarted(match)) return <FixtureInfo match={match} />;
    if (tab === 'LINEUPS' && detail) return <MatchLineups detail={detail} />;
    // A detail from before kick-off would show a started match with no events.
    if (!detail || (hasStarted(match) && !hasStarted(detail.match))) {
      if (isError) return <LoadErrorState onRetry={refetch} />;
      return detail && activeDelaySeconds > 0 ? <HeldBackState /> : <ListSkeleton rowCount={5} />;
    }
    return tab === 'STATS' ? <StatsTable detail={detail} /> : <Timeline detail={detail} />;
  }

  return (
    <>
      <SegmentedControl options={TAB_OPTIONS} selectedValue={tab} onChange={setTab} />
      <FreshnessNotice resource={detailState.data && detailState} />
      {renderTab()}
    </>
  );
}
