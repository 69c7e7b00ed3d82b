import { useNavigation } from '@react-navigation/native';

import { Flag } from '@/components/team/Flag';
import { homeStrings } from '@/constants/strings/home';
import { journeyStrings } from '@/constants/strings/journey';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { useMatchSummary } from '@/hooks/useMatchSummary';
import { useNow } from '@/hooks/useNow';
import type { Match } from '@/lib/api/types';
import { formatCountdown } from '@/lib/journey/format';
import { formatMatchStatus, formatScore, formatStageName } from '@/lib/match/format';
import { orientScore } from '@/lib/match/orientScore';
import { getTeamPerspective } from '@/lib/match/outcome';
import { hasStarted } from '@/lib/match/status';

import { HeroPanel } from './HeroPanel';

const COUNTDOWN_INTERVAL_MS = 15_000;

/** From the home side's point of view. In a shoot-out, the kicks decide. */
function formatMargin(
  { homeGoals, awayGoals, homePens, awayPens }: Match,
  opponentName: string,
): string {
  const margin = (homeGoals ?? 0) - (awayGoals ?? 0) || (homePens ?? 0) - (awayPens ?? 0);
  if (margin === 0) return homeStrings.margins.level(opponentName);
  return homeStrings.margins[margin > 0 ? 'ahead' : 'behind'](opponentName);
}

/** The team's next match with a countdown, or its match in progress with its own score first. */
export function FixturePanel({ fixture, teamId }: { fixture: Match; teamId: number }) {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const summary = useMatchSummary(fixture);
  const { match } = summary;
  const { side, opponentSide } = getTeamPerspective(match, teamId);
  const orientedMatch = orientScore(match, side);
  const opponent = summary[opponentSide];
  const status = formatMatchStatus(orientedMatch);
  const sharedProps = {
    emblem: opponent.team && <Flag team={opponent.team} size={32} hasRing />,
    onPress: () => navigation.navigate('MatchCentre', { matchId: match.id }),
  };

  if (hasStarted(match)) {
    const score = formatScore(orientedMatch.homeGoals, orientedMatch.awayGoals);
    return (
      <HeroPanel
        {...sharedProps}
        label={`${homeStrings.live} · ${formatStageName(match)}`}
        title={[summary[side].team?.code, score, opponent.team?.code].join(' ')}
        detail={`${formatMargin(orientedMatch, opponent.name)} · ${match.city}`}
        badge={{ text: status, isLive: true }}
        spokenLabel={`${homeStrings.live}: ${summary.spokenLabel}`}
      />
    );
  }

  const isPostponed = match.status === 'POSTPONED';
  const countdown = formatCountdown(Date.parse(match.kickoffUtc) - nowMs);
  const kickoff = isPostponed ? status : formatter.formatDayAndTime(match.kickoffUtc, nowMs);
  return (
    <HeroPanel
      {...sharedProps}
      label={`${homeStrings.next} · ${formatStageName(match)}`}
      title={journeyStrings.versus(opponent.name)}
      detail={`${kickoff} · ${match.city}`}
      badge={isPostponed ? undefined : { text: countdown, isLive: false }}
    />
  );
}
