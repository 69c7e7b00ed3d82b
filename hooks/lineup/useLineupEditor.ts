import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { lineupStrings } from '@/constants/strings/lineup';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { Player } from '@/lib/api/types';
import { findLineupProblem } from '@/lib/lineup/rules';
import { EMPTY_SELECTION, type Selection } from '@/lib/lineup/selection';
import {
  findLineupInProgress,
  getLineupTitle,
  type Lineup,
  listLineups,
  recordPrediction,
  resolveLineup,
  saveLineup,
  serializeSelection,
  storedLineups,
  storeDraft,
} from '@/lib/lineup/storedLineups';

import { useTeamSchedule } from './useTeamSchedule';

export interface LineupEditor {
  lineup: Lineup;
  /** `lineup.title`, or the default while that is blank. */
  title: string;
  selection: Selection;
  /** Why the lineup cannot be shared, or null. */
  problem: string | null;
  hasUnsavedChanges: boolean;
  changeSelection(selection: Selection): void;
  changeTitle(title: string): void;
  /** Undefined when no change of the selection is left to undo. */
  undo: (() => void) | undefined;
  /** Resolves to whether the lineup reached storage. */
  save(): Promise<boolean>;
}

/** Every change is stored as a draft at once, so leaving the screen or the app loses nothing. */
export function useLineupEditor(
  teamId: number,
  squad: readonly Player[],
  requestedLineupId: string | undefined,
): LineupEditor {
  const [state, updateState] = useStoredValue(storedLineups);
  const { nextMatch, nextMatchIndex, findOpponent } = useTeamSchedule(teamId);
  const [id] = useState(
    () =>
      requestedLineupId ?? findLineupInProgress(state, teamId, nextMatchIndex)?.id ?? randomUUID(),
  );
  const [undoStack, setUndoStack] = useState<Selection[]>([]);

  const lineup = listLineups(state).find((candidate) => candidate.id === id) ?? {
    id,
    teamId,
    title: lineupStrings.defaultTitle(findOpponent(nextMatch)?.name),
    updatedAt: '',
    ...serializeSelection(EMPTY_SELECTION),
  };
  const title = getLineupTitle(lineup);
  const selection = resolveLineup(lineup, squad);
  const problem = findLineupProblem(selection.players);

  function applyChanges(changes: Partial<Lineup>): Lineup {
    return { ...lineup, ...changes, updatedAt: new Date().toISOString() };
  }

  function updateDraft(changes: Partial<Lineup>): void {
    void updateState((current) => storeDraft(current, applyChanges(changes)));
  }

  function save(): Promise<boolean> {
    const savedLineup = applyChanges({ title, ...serializeSelection(selection) });
    return updateState((current) => {
      const next = saveLineup(current, savedLineup);
      return problem === null ? recordPrediction(next, savedLineup, nextMatchIndex) : next;
    });
  }

  const [previousSelection, ...earlierSelections] = undoStack;
  return {
    lineup,
    title,
    selection,
    problem,
    hasUnsavedChanges: state.drafts.some((draft) => draft.id === id),
    changeSelection(next) {
      setUndoStack([selection, ...undoStack]);
      updateDraft(serializeSelection(next));
    },
    changeTitle: (text) => updateDraft({ title: text }),
    undo:
      previousSelection &&
      (() => {
        setUndoStack(earlierSelections);
        updateDraft(serializeSelection(previousSelection));
      }),
    save,
  };
}
