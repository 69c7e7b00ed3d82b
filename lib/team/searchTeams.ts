import type { Team } from '@/lib/api/types';

/** Lower case, without accents and punctuation, with single spaces. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f.'’ʻ]/g, '')
    .replace(/ı/g, 'i')
    .replace(/[\s&,-]+/g, ' ')
    .trim();
}

/** A lower rank is a better match; -1 is no match. */
function rankTeam(team: Team, query: string): number {
  const name = normalizeText(team.name);
  const otherNames = [team.code, ...team.aliases].map(normalizeText);
  const allNames = [name, ...otherNames];
  return [
    allNames.includes(query),
    name.startsWith(query),
    otherNames.some((otherName) => otherName.startsWith(query)),
    allNames.some((anyName) => anyName.includes(` ${query}`)),
    name.includes(query),
  ].indexOf(true);
}

/** Best match first, then by name. An empty query matches every team. */
export function searchTeams(teams: readonly Team[], query: string): Team[] {
  const normalizedQuery = normalizeText(query);
  return teams
    .map((team) => ({
      team,
      rank: rankTeam(team, normalizedQuery),
      sortName: normalizeText(team.name),
    }))
    .filter(({ rank }) => rank >= 0)
    .sort(
      (first, second) => first.rank - second.rank || (first.sortName < second.sortName ? -1 : 1),
    )
    .map(({ team }) => team);
}
