import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { LiveDot } from '@/components/live/LiveDot';
import { Flag } from '@/components/team/Flag';
import { Text } from '@/components/ui/Text';
import { homeStrings } from '@/constants/strings/home';
import { journeyStrings } from '@/constants/strings/journey';
import { NEAR_BLACK, PILL_RADIUS } from '@/constants/tokens';
import { useDateFormatter } from '@/contexts/DeviceSettingsContext';
import { ThemeProvider, useTheme } from '@/contexts/ThemeContext';
import { useMatchSummary } from '@/hooks/useMatchSummary';
import { useNow } from '@/hooks/useNow';
import type { Match } from '@/lib/api/types';
import { formatCountdown } from '@/lib/journey/format';
import { orientScore } from '@/lib/journey/orientScore';
import { formatMatchStatus, formatScore, formatStageName } from '@/lib/match/format';
import { getTeamPerspective } from '@/lib/match/outcome';
import { hasStarted } from '@/lib/match/status';

import { HeroPanel } from './HeroPanel';

const COUNTDOWN_INTERVAL_MS = 15_000;

function formatMargin(goalDifference: number): string {
  if (goalDifference === 0) return homeStrings.margins.level;
  return goalDifference > 0 ? homeStrings.margins.ahead : homeStrings.margins.behind;
}

/** The team's next match with a countdown, or its match in progress with its own score first. */
export function FixturePanel({ fixture, teamId }: { fixture: Match; teamId: number }) {
  const navigation = useNavigation();
  const formatter = useDateFormatter();
  const nowMs = useNow(COUNTDOWN_INTERVAL_MS);
  const summary = useMatchSummary(fixture);
  const { match } = summary;
  const { side, opponentSide } = getTeamPerspective(match, teamId);
  const { goals } = summary[side];
  const opponent = summary[opponentSide];
  const versus = journeyStrings.versus(opponent.name);
  const status = formatMatchStatus(orientScore(match, side));
  const sharedProps = {
    emblem: opponent.team && <Flag team={opponent.team} size={32} hasRing />,
    onPress: () => navigation.navigate('MatchCentre', { matchId: match.id }),
  };

  if (hasStarted(match)) {
    return (
      <HeroPanel
        {...sharedProps}
        label={`${homeStrings.live} · ${formatStageName(match)}`}
        title={`${formatScore(goals, opponent.goals)} ${versus}`}
        detail={`${formatMargin(goals - opponent.goals)} · ${match.city}`}
        badge={<ClockBadge clock={status} />}
        spokenLabel={`${homeStrings.live}: ${summary.spokenLabel}`}
      />
    );
  }

  const isPostponed = match.status === 'POSTPONED';
  const kickoff = isPostponed ? status : formatter.formatDayAndTime(match.kickoffUtc, nowMs);
  return (
    <HeroPanel
      {...sharedProps}
      label={`${homeStrings.next} · ${formatStageName(match)}`}
      title={versus}
      detail={`${kickoff} · ${match.city}`}
      badge={!isPostponed && <CountdownBadge remainingMs={Date.parse(match.kickoffUtc) - nowMs} />}
    />
  );
}

function CountdownBadge({ remainingMs }: { remainingMs: number }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.textOnTeam }]}>
      <Text variant="figure" color="teamPrimary" maxFontSizeMultiplier={1.3}>
        {formatCountdown(remainingMs)}
      </Text>
    </View>
  );
}

function ClockBadge({ clock }: { clock: string }) {
  return (
    <ThemeProvider scheme="dark">
      <View style={[styles.badge, styles.clock]}>
        <LiveDot />
        <Text variant="figure" color="statusLive" maxFontSizeMultiplier={1.3}>
          {clock}
        </Text>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 5,
    borderRadius: PILL_RADIUS,
  },
  clock: { backgroundColor: NEAR_BLACK },
});
