import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { BracketView } from '@/components/bracket/BracketView';
import { FreshnessNotice } from '@/components/live/FreshnessNotice';
import { GroupsView } from '@/components/standings/GroupsView';
import { ThirdPlaceView } from '@/components/standings/ThirdPlaceView';
import { TabHeader } from '@/components/team/TabHeader';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useChartLayout } from '@/components/wallChart/useChartLayout';
import { commonStrings } from '@/constants/strings/common';
import { wallChartStrings } from '@/constants/strings/wallChart';
import { SCREEN_MARGIN } from '@/constants/tokens';
import { useFollowedTeam } from '@/hooks/useFollowState';

type ChartView = keyof typeof wallChartStrings.views;

const VIEWS: readonly ChartView[] = ['GROUPS', 'THIRD_PLACE', 'KNOCKOUT'];

export function WallChartScreen() {
  const [view, setView] = useState<ChartView>('GROUPS');
  const team = useFollowedTeam();
  const { density } = useChartLayout();
  const labels = density === 'narrow' ? wallChartStrings.narrowViews : wallChartStrings.views;
  return (
    <Screen>
      <TabHeader title={commonStrings.tabs.WallChart} />
      <SegmentedControl
        options={VIEWS.map((value) => ({ value, label: labels[value] }))}
        selectedValue={view}
        onChange={setView}
        style={styles.views}
      />
      <FreshnessNotice />
      {view === 'GROUPS' && <GroupsView key={team.id} followedGroup={team.group} />}
      {view === 'THIRD_PLACE' && <ThirdPlaceView />}
      {view === 'KNOCKOUT' && <BracketView key={team.id} team={team} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { marginHorizontal: SCREEN_MARGIN } });
