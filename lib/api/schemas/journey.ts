import { object, type ObjectSchema } from 'yup';

import type { Journey } from '@/lib/api/types';
import type { JourneyStep, Outlook } from '@/lib/journey/types';

import {
  booleanField,
  createEnumField,
  createListField,
  integerField,
  nullableIntegerField,
  nullableTextField,
  textField,
} from './fields';
import { stageField } from './tournament';

const outcomeField = createEnumField(['WIN', 'DRAW', 'LOSS']);

const stepSchema: ObjectSchema<JourneyStep> = object({
  matchId: integerField,
  stage: stageField,
  state: createEnumField(['PLAYED', 'NEXT', 'FUTURE']),
  side: createEnumField(['HOME', 'AWAY']),
  opponentTeamId: nullableIntegerField,
  opponentPlaceholder: nullableTextField,
  projectedOpponentTeamId: nullableIntegerField,
  outcome: outcomeField.nullable(),
});

const outlookSchema: ObjectSchema<Outlook> = object({
  lastMatch: object({
    matchId: integerField,
    scenarios: createListField(
      object({
        outcome: outcomeField,
        verdict: createEnumField(['THROUGH', 'DEPENDS', 'OUT']),
        text: textField,
      }),
    ),
  })
    .defined()
    .nullable(),
  thirdPlace: object({
    rank: integerField,
    requiredGroupCount: integerField,
    openGroups: createListField(textField),
    text: textField,
  })
    .defined()
    .nullable(),
});

export const journeySchema: ObjectSchema<Journey> = object({
  version: integerField,
  teamId: integerField,
  status: createEnumField([
    'NOT_STARTED',
    'GROUP_STAGE',
    'WAITING',
    'KNOCKOUT',
    'KNOCKED_OUT',
    'THIRD_PLACE_MATCH',
    'PLACED',
    'CHAMPIONS',
  ]),
  stage: stageField,
  groupRank: nullableIntegerField,
  isGroupRankCertain: booleanField,
  finalPosition: nullableIntegerField,
  winsToTitle: nullableIntegerField,
  championTeamId: nullableIntegerField,
  nextMatchId: nullableIntegerField,
  lastMatchId: nullableIntegerField,
  stages: createListField(
    object({
      stage: stageField,
      state: createEnumField(['PASSED', 'CURRENT', 'UPCOMING', 'ELIMINATED', 'UNREACHED']),
    }),
  ),
  steps: createListField(stepSchema),
  projectedRoutes: createListField(
    object({
      groupRank: integerField,
      isCurrent: booleanField,
      isPossible: booleanField,
      possibleMatchIds: createListField(integerField),
      steps: createListField(stepSchema),
    }),
  ),
  outlook: outlookSchema.defined().nullable(),
}).required();
