import type { components } from './generated';

export type ApiSchemas = components['schemas'];

export type Journey = ApiSchemas['Journey'];
export type Live = ApiSchemas['Live'];
export type Match = ApiSchemas['Match'];
export type MatchDetail = ApiSchemas['MatchDetail'];
export type MatchEvent = ApiSchemas['MatchEvent'];
export type MatchLineup = ApiSchemas['MatchLineup'];
export type MatchStats = ApiSchemas['MatchStats'];
export type MatchStatus = Match['status'];
export type News = ApiSchemas['News'];
export type NewsItem = ApiSchemas['NewsItem'];
export type Player = ApiSchemas['Player'];
export type Stage = Match['stage'];
export type Standing = ApiSchemas['Standing'];
export type Team = ApiSchemas['Team'];
export type Tournament = ApiSchemas['Tournament'];
