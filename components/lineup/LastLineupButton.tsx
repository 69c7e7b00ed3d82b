import { lineupStrings } from '@/constants/strings/lineup';
import { useTeamSchedule } from '@/hooks/lineup/useTeamSchedule';
import { useMatchDetail } from '@/hooks/useMatchDetail';
import type { Match, MatchLineup } from '@/lib/api/types';
import { findSheet } from '@/lib/lineup/teamSheet';

import { PitchButton } from './PitchButton';

interface LastLineupButtonProps {
  teamId: number;
  lastMatch: Match;
  onPress: (sheet: MatchLineup) => void;
}

/** Offers the team's sheet from `lastMatch`, when the server has one. */
export function LastLineupButton({ teamId, lastMatch, onPress }: LastLineupButtonProps) {
  const sheet = findSheet(useMatchDetail(lastMatch.id).data, teamId);
  const opponent = useTeamSchedule(teamId).findOpponent(lastMatch);
  if (!sheet || !opponent) return null;
  return (
    <PitchButton
      side="left"
      icon="flash"
      text={lineupStrings.copyLastLineup}
      label={lineupStrings.describeCopyLastLineup(opponent.name)}
      onPress={() => onPress(sheet)}
    />
  );
}
