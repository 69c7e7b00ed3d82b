import { object, type ObjectSchema } from 'yup';

import type { MatchDetail, MatchEvent, MatchLineup, MatchStats } from '@/lib/api/types';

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
import { matchSchema } from './tournament';

export const eventTypeField = createEnumField([
  'GOAL',
  'OWN_GOAL',
  'PENALTY_GOAL',
  'YELLOW',
  'RED',
  'SUB',
  'VAR_DISALLOWED',
  'SHOOTOUT_GOAL',
  'SHOOTOUT_MISS',
]);

const eventSchema: ObjectSchema<MatchEvent> = object({
  id: textField,
  matchId: integerField,
  period: createEnumField([
    '1H',
    'HT',
    '2H',
    'ET_BREAK',
    'ET1',
    'ET_HT',
    'ET2',
    'PEN',
    'POST_MATCH',
  ]).nullable(),
  minute: integerField,
  extra: nullableIntegerField,
  type: eventTypeField,
  teamId: integerField,
  playerId: nullableIntegerField,
  playerName: textField,
  playerShortName: textField,
  assistPlayerId: nullableIntegerField,
  assistName: nullableTextField,
  playerOffId: nullableIntegerField,
  playerOffName: nullableTextField,
  secondYellow: booleanField,
  kickNumber: nullableIntegerField,
  isCancelled: booleanField,
  goalEventId: nullableTextField,
  homeGoals: nullableIntegerField,
  awayGoals: nullableIntegerField,
});

const statsSchema: ObjectSchema<MatchStats> = object({
  matchId: integerField,
  teamId: integerField,
  possession: integerField,
  shots: integerField,
  shotsOnTarget: integerField,
  corners: integerField,
  fouls: integerField,
});

const lineupSchema: ObjectSchema<MatchLineup> = object({
  matchId: integerField,
  teamId: integerField,
  formation: textField,
  captainPlayerId: nullableIntegerField,
  starterPlayerIds: createListField(integerField),
  benchPlayerIds: createListField(integerField),
  publishedAt: timestampField,
});

export const matchDetailSchema: ObjectSchema<MatchDetail> = object({
  match: matchSchema.required(),
  events: createListField(eventSchema),
  stats: createListField(statsSchema),
  lineups: createListField(lineupSchema),
}).required();
