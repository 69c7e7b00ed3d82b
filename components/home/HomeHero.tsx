import { useNavigation } from '@react-navigation/native';

import { KnockedOutBanner } from '@/components/journey/KnockedOutBanner';
import { Flag } from '@/components/team/Flag';
import { SettingsButton } from '@/components/team/SettingsButton';
import { TeamHeading } from '@/components/team/TeamHeading';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { homeStrings } from '@/constants/strings/home';
import { journeyStrings } from '@/constants/strings/journey';
import { matchStrings } from '@/constants/strings/match';
import { useTournament } from '@/contexts/TournamentContext';
import { useMatchSummary } from '@/hooks/useMatchSummary';
import type { Journey, Match, Team } from '@/lib/api/types';
import { formatTeamStatus } from '@/lib/journey/format';
import { findCurrentMatch, findDecidedFinal } from '@/lib/match/teamMatches';

import { FixturePanel } from './FixturePanel';
import { HeroPanel } from './HeroPanel';
import { StageProgress } from './StageProgress';

/** The fixture and the banner come from the snapshot, so they never wait for `journey`. */
export function HomeHero({ team, journey }: { team: Team; journey: Journey | undefined }) {
  const { matches } = useTournament();
  const fixture = findCurrentMatch(matches, team.id);
  const final = findDecidedFinal(matches);
  return (
    <Hero>
      <TeamHeading
        team={team}
        subtitle={formatTeamStatus(journey, team)}
        trailing={<SettingsButton isOnHero />}
      />
      {fixture && <FixturePanel fixture={fixture} teamId={team.id} />}
      {final && <ChampionPanel final={final} teamId={team.id} />}
      {!final && !fixture && !team.eliminated && <WaitingPanel team={team} />}
      {!final && team.eliminated && <KnockedOutBanner />}
      <StageProgress team={team} journey={journey} />
    </Hero>
  );
}

function WaitingPanel({ team }: { team: Team }) {
  const navigation = useNavigation();
  const openJourney = () => navigation.navigate('Journey', { teamId: team.id });
  return team.qualification === 'THROUGH' ? (
    <HeroPanel
      label={`${homeStrings.next} · ${matchStrings.stages.R32}`}
      title={homeStrings.undecidedTitle}
      detail={homeStrings.undecidedDetail}
      onPress={openJourney}
    />
  ) : (
    <HeroPanel
      label={homeStrings.waitingLabel}
      title={journeyStrings.waiting}
      detail={homeStrings.waitingDetail}
      onPress={openJourney}
    />
  );
}

function ChampionPanel({ final, teamId }: { final: Match; teamId: number }) {
  const navigation = useNavigation();
  const { home, away } = useMatchSummary(final);
  const [winner, loser] = home.hasLost ? [away, home] : [home, away];
  const isChampion = final.winnerTeamId === teamId;
  return (
    <HeroPanel
      label={isChampion ? homeStrings.journeyComplete : homeStrings.overLabel}
      title={isChampion ? homeStrings.championsTitle : homeStrings.overTitle(winner.name)}
      detail={homeStrings.finalWon(loser.name)}
      emblem={
        isChampion ? (
          <Icon name="star" size={30} color="textOnTeam" />
        ) : (
          <Flag team={winner.team} size={32} hasRing />
        )
      }
      onPress={() => navigation.navigate('MatchCentre', { matchId: final.id })}
    />
  );
}
