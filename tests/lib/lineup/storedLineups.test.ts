import {
  deleteLineup,
  discardDraft,
  listLineups,
  recordPrediction,
  resolveLineup,
  saveLineup,
  storedLineups,
  storeDraft,
} from '@/lib/lineup/storedLineups';
import { createLineup, createSelection, listIds } from '@/tests/support/lineups';

const lineup = createLineup();
const editedLineup = createLineup({ title: 'Edited' });
const savedState = saveLineup(storedLineups.defaultValue, lineup);

describe('stored lineups', () => {
  it('lists the draft instead of the saved lineup that it changes', () => {
    expect(listLineups(storeDraft(savedState, editedLineup))).toEqual([editedLineup]);
  });

  it('returns to the saved lineup when its draft is discarded', () => {
    const state = discardDraft(storeDraft(savedState, editedLineup), lineup.id);

    expect(listLineups(state)).toEqual([lineup]);
  });

  it('replaces the saved lineup and its draft on save', () => {
    const state = saveLineup(storeDraft(savedState, editedLineup), editedLineup);

    expect(state).toMatchObject({ saved: [editedLineup], drafts: [] });
  });

  it('deletes a lineup together with its draft', () => {
    const state = deleteLineup(storeDraft(savedState, editedLineup), lineup.id, new Date());

    expect(listLineups(state)).toEqual([]);
  });

  it('reads back the state that it writes', () => {
    const state = recordPrediction(storeDraft(savedState, createLineup({ title: '' })), lineup, 2);

    expect(storedLineups.schema.validateSync(JSON.parse(JSON.stringify(state)))).toEqual(state);
  });

  it('opens with an empty slot for a player who has left the squad', () => {
    const squad = createSelection().players.filter((player) => player.id !== 4);

    const { players } = resolveLineup(lineup, squad);

    expect(listIds(players)).toEqual([1, 2, 3, null, 5, 6, 7, 8, 9, 10, 11]);
  });
});
