import { number, object, string, ValidationError, type InferType } from 'yup';

const pushDataSchema = object({
  eventId: string().required(),
  // Android delivers every value as a string, which the schema casts.
  matchId: number().integer().required(),
  type: string().oneOf(['KICKOFF', 'GOAL', 'CORRECTION']).required(),
});

export type PushData = InferType<typeof pushDataSchema>;
export type AlertType = PushData['type'];

export interface PushMessage {
  title: string;
  body: string;
  data: PushData;
}

/** Returns null for a notification that is not a match alert. */
export function parsePushData(payload: unknown): PushData | null {
  try {
    return pushDataSchema.validateSync(payload, { stripUnknown: true });
  } catch (error) {
    if (error instanceof ValidationError) {
      return null;
    }
    throw error;
  }
}
