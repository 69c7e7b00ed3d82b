import { array, boolean, type InferType, number, object, string } from 'yup';

import { FORMATIONS, STARTER_COUNT } from '@/constants/formations';
import { lineupStrings } from '@/constants/strings/lineup';
import type { Player } from '@/lib/api/types';
import { findPlayer } from '@/lib/squad/players';
import type { StoredValue } from '@/lib/storage/StateStore';

import type { Selection } from './selection';

export const MAX_TITLE_LENGTH = 32;

const lineupSchema = object({
  id: string().required(),
  teamId: number().integer().required(),
  title: string().defined(),
  formation: string().oneOf(FORMATIONS).required(),
  slots: array(
    object({
      slotIndex: number().integer().required(),
      playerId: number().integer().nullable().defined(),
    }),
  ).required(),
  updatedAt: string().required(),
});

const predictionSchema = object({
  /** A copy of the lineup as it was saved, which later edits leave unchanged. */
  lineup: lineupSchema,
  /** The index among the team's matches, since the next match's id can still be unknown. */
  matchIndex: number().integer().required(),
  deletedAt: string().nullable().defined(),
});

const lineupStateSchema = object({
  /** Most recently changed first, as are `drafts` and `predictions`. */
  saved: array(lineupSchema).required(),
  /** Unsaved changes. A draft has the id of the saved lineup that it changes, or a new id. */
  drafts: array(lineupSchema).required(),
  predictions: array(predictionSchema).required(),
});

export type Lineup = InferType<typeof lineupSchema>;
export type Prediction = InferType<typeof predictionSchema>;
export type LineupState = InferType<typeof lineupStateSchema>;

export const storedLineups: StoredValue<LineupState> = {
  name: 'lineups',
  schema: lineupStateSchema,
  defaultValue: { saved: [], drafts: [], predictions: [] },
};

export const storedHasRequestedRating: StoredValue<boolean> = {
  name: 'hasRequestedRating',
  schema: boolean().required(),
  defaultValue: false,
};

/** The slot of a player who is absent from `squad` is empty. */
export function resolveLineup(lineup: Lineup, squad: readonly Player[]): Selection {
  const players = Array.from({ length: STARTER_COUNT }, (_, slotIndex) => {
    const slot = lineup.slots.find((candidate) => candidate.slotIndex === slotIndex);
    return findPlayer(squad, slot?.playerId ?? null);
  });
  return { formation: lineup.formation, players };
}

export function serializeSelection(selection: Selection): Pick<Lineup, 'formation' | 'slots'> {
  return {
    formation: selection.formation,
    slots: selection.players.map((player, slotIndex) => ({
      slotIndex,
      playerId: player?.id ?? null,
    })),
  };
}

/** A draft's title can be blank. */
export function getLineupTitle(lineup: Lineup): string {
  return lineup.title.trim() || lineupStrings.defaultTitle(undefined);
}

export function listPlayerIds(lineup: Lineup): number[] {
  return lineup.slots.flatMap(({ playerId }) => playerId ?? []);
}

function excludeLineup(lineups: readonly Lineup[], lineupId: string): Lineup[] {
  return lineups.filter(({ id }) => id !== lineupId);
}

/** Each lineup in its latest form, drafts first. */
export function listLineups({ saved, drafts }: LineupState): Lineup[] {
  return [...drafts, ...saved.filter(({ id }) => !drafts.some((draft) => draft.id === id))];
}

/** What "Pick your XI" reopens: the team's latest draft, or else its prediction for that match. */
export function findLineupInProgress(
  { drafts, predictions }: LineupState,
  teamId: number,
  nextMatchIndex: number,
): Lineup | undefined {
  const predictedLineups = predictions
    .filter(({ matchIndex, deletedAt }) => matchIndex === nextMatchIndex && deletedAt === null)
    .map(({ lineup }) => lineup);
  return [...drafts, ...predictedLineups].find((lineup) => lineup.teamId === teamId);
}

export function storeDraft(state: LineupState, lineup: Lineup): LineupState {
  return { ...state, drafts: [lineup, ...excludeLineup(state.drafts, lineup.id)] };
}

export function discardDraft(state: LineupState, lineupId: string): LineupState {
  return { ...state, drafts: excludeLineup(state.drafts, lineupId) };
}

export function saveLineup(state: LineupState, lineup: Lineup): LineupState {
  const saved = [lineup, ...excludeLineup(state.saved, lineup.id)];
  return { ...discardDraft(state, lineup.id), saved };
}

export function recordPrediction(
  state: LineupState,
  lineup: Lineup,
  matchIndex: number,
): LineupState {
  return { ...state, predictions: [{ lineup, matchIndex, deletedAt: null }, ...state.predictions] };
}

/** Predictions are marked and not removed, so a deletion cannot change a published score. */
export function deleteLineup(state: LineupState, lineupId: string, now: Date): LineupState {
  return {
    saved: excludeLineup(state.saved, lineupId),
    drafts: excludeLineup(state.drafts, lineupId),
    predictions: state.predictions.map((prediction) =>
      prediction.lineup.id === lineupId
        ? { ...prediction, deletedAt: prediction.deletedAt ?? now.toISOString() }
        : prediction,
    ),
  };
}
