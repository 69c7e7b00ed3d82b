import type { RootScreenProps } from '@/app/navigation/routes';
import { NationGrid } from '@/components/picker/NationGrid';
import { PickerHeading } from '@/components/picker/PickerHeading';
import { Screen } from '@/components/ui/Screen';
import { StackHeader } from '@/components/ui/StackHeader';
import { pickerStrings } from '@/constants/strings/picker';
import { useFollowState } from '@/hooks/useFollowState';

export function SwitchNationScreen({ navigation }: RootScreenProps<'SwitchNation'>) {
  const { followState, followTeam } = useFollowState();

  function switchTeam(teamId: number): void {
    followTeam(teamId);
    navigation.popTo('Tabs', { screen: 'Home' });
  }

  return (
    <Screen>
      <StackHeader />
      <PickerHeading title={pickerStrings.switchTitle} subtitle={pickerStrings.switchSubtitle} />
      <NationGrid followedTeamId={followState?.teamId} onSelect={switchTeam} />
    </Screen>
  );
}
