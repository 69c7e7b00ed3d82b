import type { ReactNode } from 'react';

import { TeamHeading } from '@/components/team/TeamHeading';
import { matchStrings } from '@/constants/strings/match';
import { squadStrings } from '@/constants/strings/squad';
import { useSquad } from '@/hooks/useSquad';
import type { Team } from '@/lib/api/types';

export function SquadHeading({ team, trailing }: { team: Team; trailing?: ReactNode }) {
  const playerCount = useSquad(team.id).data?.length;
  const details = [
    playerCount && squadStrings.playerCount(playerCount),
    matchStrings.groupName(team.group),
  ];
  return (
    <TeamHeading team={team} subtitle={details.filter(Boolean).join(' · ')} trailing={trailing} />
  );
}
