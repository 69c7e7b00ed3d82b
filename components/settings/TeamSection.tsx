import { useNavigation } from '@react-navigation/native';

import { Flag } from '@/components/team/Flag';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { settingsStrings } from '@/constants/strings/settings';
import { useFollowedTeam } from '@/hooks/useFollowState';

const FLAG_SIZE = 36;

export function TeamSection() {
  const navigation = useNavigation();
  const team = useFollowedTeam();
  return (
    <Card>
      <ListRow
        leading={<Flag team={team} size={FLAG_SIZE} />}
        title={team.name}
        subtitle={settingsStrings.followAnotherTeam}
        onPress={() => navigation.navigate('SwitchNation')}
      />
    </Card>
  );
}
