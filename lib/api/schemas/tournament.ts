import { object, type ObjectSchema, string } from 'yup';

import type { Live, Match, Standing, Team, Tournament } from '@/lib/api/types';

import {
  booleanField,
  createEnumField,
  createListField,
  integerField,
  nullableIntegerField,
  nullableTextField,
  textField,
  timestampField,
} from './fields';

const colorField = string()
  .required()
  .matches(/^#[0-9a-f]{6}$/i);

export const stageField = createEnumField(['GROUP', 'R32', 'R16', 'QF', 'SF', 'THIRD', 'FINAL']);

const teamSchema: ObjectSchema<Team> = object({
  id: integerField,
  name: textField,
  code: textField,
  flagCode: textField,
  flagUrl: nullableTextField,
  primaryColor: colorField,
  secondaryColor: colorField,
  group: textField,
  eliminated: booleanField,
  qualification: createEnumField(['UNDECIDED', 'THROUGH', 'OUT']),
  aliases: createListField(textField),
  worldRanking: integerField,
});

export const matchSchema: ObjectSchema<Match> = object({
  id: integerField,
  stage: stageField,
  group: nullableTextField,
  kickoffUtc: timestampField,
  venue: textField,
  city: textField,
  homeTeamId: nullableIntegerField,
  awayTeamId: nullableIntegerField,
  homeSlot: nullableTextField,
  awaySlot: nullableTextField,
  homePlaceholder: nullableTextField,
  awayPlaceholder: nullableTextField,
  status: createEnumField([
    'SCHEDULED',
    'LIVE_1H',
    'HT',
    'LIVE_2H',
    'ET',
    'PEN',
    'FT',
    'POSTPONED',
    'SUSPENDED',
  ]),
  elapsed: nullableIntegerField,
  extra: nullableIntegerField,
  homeGoals: nullableIntegerField,
  awayGoals: nullableIntegerField,
  homePens: nullableIntegerField,
  awayPens: nullableIntegerField,
  winnerTeamId: nullableIntegerField,
  homeRedCards: integerField,
  awayRedCards: integerField,
  revision: integerField,
});

const standingSchema: ObjectSchema<Standing> = object({
  group: textField,
  teamId: integerField,
  rank: integerField,
  officialRank: integerField,
  thirdPlaceRank: nullableIntegerField,
  played: integerField,
  won: integerField,
  drawn: integerField,
  lost: integerField,
  gf: integerField,
  ga: integerField,
  points: integerField,
  isLive: booleanField,
});

export const tournamentSchema: ObjectSchema<Tournament> = object({
  version: integerField,
  // A server that has not loaded the tournament must not replace a cached snapshot.
  teams: createListField(teamSchema).min(1),
  matches: createListField(matchSchema),
  standings: createListField(standingSchema),
  projectedPairings: createListField(
    object({ matchId: integerField, homeTeamId: integerField, awayTeamId: integerField }),
  ),
}).required();

export const liveSchema: ObjectSchema<Live> = object({
  version: integerField,
  sourceStaleSince: timestampField.nullable(),
  matches: createListField(matchSchema),
}).required();
