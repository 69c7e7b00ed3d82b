import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { Flag } from '@/components/team/Flag';
import { Card, Divider } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { settingsStrings } from '@/constants/strings/settings';
import { useTournament } from '@/contexts/TournamentContext';
import { useFollowState } from '@/hooks/useFollowState';
import { listEarlierTeamIds } from '@/lib/team/listEarlierTeamIds';

export function EarlierJourneysSection() {
  const navigation = useNavigation();
  const { findTeam } = useTournament();
  const { followState } = useFollowState();
  const teamIds = followState ? listEarlierTeamIds(followState) : [];
  const teams = teamIds.flatMap((teamId) => findTeam(teamId) ?? []);
  if (teams.length === 0) return null;

  return (
    <>
      <SectionHeader title={settingsStrings.earlierJourneys} />
      <Card>
        {teams.map((team, index) => (
          <Fragment key={team.id}>
            {index > 0 && <Divider />}
            <ListRow
              leading={<Flag team={team} size={32} />}
              title={team.name}
              subtitle={team.eliminated ? settingsStrings.knockedOut : undefined}
              onPress={() => navigation.navigate('Journey', { teamId: team.id })}
            />
          </Fragment>
        ))}
      </Card>
    </>
  );
}
