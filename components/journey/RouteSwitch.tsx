import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { journeyStrings } from '@/constants/strings/journey';
import { formatRouteNote } from '@/lib/journey/format';
import type { ProjectedRoute } from '@/lib/journey/types';

interface RouteSwitchProps {
  routes: readonly ProjectedRoute[];
  selectedRoute: ProjectedRoute;
  onChange: (groupRank: number) => void;
}

/** Chooses the finishing position that the knockout steps below it assume. */
export function RouteSwitch({ routes, selectedRoute, onChange }: RouteSwitchProps) {
  const { groupRank, isCurrent } = selectedRoute;
  const note = formatRouteNote(selectedRoute);
  return (
    <View style={styles.container}>
      <Text role="heading" variant="heading">
        {isCurrent ? journeyStrings.asItStands : journeyStrings.ifFinishing(groupRank)}
      </Text>
      <SegmentedControl
        options={routes.map((route) => ({
          value: route.groupRank,
          label: journeyStrings.formatRank(route.groupRank),
        }))}
        selectedValue={groupRank}
        onChange={onChange}
      />
      {note !== undefined && (
        <Text
          variant="caption"
          color={selectedRoute.isPossible ? 'textSecondary' : 'statusWarning'}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: 8, marginTop: 12 } });
