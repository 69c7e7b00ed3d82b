import { PickLineupButton } from '@/components/squad/PickLineupButton';
import { SquadHeading } from '@/components/squad/SquadHeading';
import { SquadList } from '@/components/squad/SquadList';
import { SettingsButton } from '@/components/team/SettingsButton';
import { Hero } from '@/components/ui/Hero';
import { Screen } from '@/components/ui/Screen';
import { useTheme } from '@/contexts/ThemeContext';
import { useFollowedTeam } from '@/hooks/useFollowState';

export function SquadScreen() {
  const team = useFollowedTeam();
  const { colors } = useTheme();
  return (
    <Screen heroColor={colors.teamPrimary}>
      <SquadList
        teamId={team.id}
        header={
          <Hero>
            <SquadHeading team={team} trailing={<SettingsButton isOnHero />} />
            <PickLineupButton />
          </Hero>
        }
      />
    </Screen>
  );
}
