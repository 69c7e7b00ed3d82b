import type { Match, Team, Tournament } from '@/lib/api/types';

export interface IndexedTournament extends Tournament {
  findTeam(teamId: number | null | undefined): Team | undefined;
  findMatch(matchId: number | null | undefined): Match | undefined;
}

function createLookup<Item extends { id: number }>(items: readonly Item[]) {
  const itemsById = new Map<number | null | undefined, Item>(items.map((item) => [item.id, item]));
  return (id: number | null | undefined) => itemsById.get(id);
}

export function indexTournament(tournament: Tournament): IndexedTournament {
  return {
    ...tournament,
    findTeam: createLookup(tournament.teams),
    findMatch: createLookup(tournament.matches),
  };
}
