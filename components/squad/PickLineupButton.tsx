import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/Button';
import { lineupStrings } from '@/constants/strings/lineup';

/** For the hero of the followed nation's squad. */
export function PickLineupButton() {
  const navigation = useNavigation();
  return (
    <Button
      label={lineupStrings.pickLineup}
      icon="shirt"
      variant="inverse"
      onPress={() => navigation.navigate('LineupBuilder')}
    />
  );
}
