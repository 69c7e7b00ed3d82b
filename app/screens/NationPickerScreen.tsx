import { NationGrid } from '@/components/picker/NationGrid';
import { PickerHeading } from '@/components/picker/PickerHeading';
import { Screen } from '@/components/ui/Screen';
import { pickerStrings } from '@/constants/strings/picker';
import { useFollowState } from '@/hooks/useFollowState';

export function NationPickerScreen() {
  const { followTeam } = useFollowState();
  return (
    <Screen>
      <PickerHeading title={pickerStrings.title} subtitle={pickerStrings.subtitle} hasBrandMark />
      <NationGrid onSelect={followTeam} />
    </Screen>
  );
}
