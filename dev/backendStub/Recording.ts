import type { Journey, MatchDetail, NewsItem, Player, Tournament } from '@/lib/api/types';

/** The real server's responses at one checkpoint. The maps are keyed by match id or team id. */
export interface Recording {
  recordedAt: string;
  tournament: Tournament;
  matchDetails: Record<number, MatchDetail>;
  squads: Record<number, Player[]>;
  journeys: Record<number, Journey>;
  newsItems: NewsItem[];
}
