import isEqual from 'fast-deep-equal';
import { proxy, ref } from 'valtio';

import { messageOf } from '../../model/user-error';

export type ListState<Item> = {
  items: readonly Item[];
  /** False while an empty list may only mean that the player has not answered yet. */
  isLoaded: boolean;
  /** Why the latest refresh failed. */
  error: string | null;
};

type SavedList<Item> = {
  state: ListState<Item>;
  /** Answers the list as the player gave it. */
  refresh(): Promise<Item[]>;
  /** Shows a change that the player has just accepted. */
  set(items: readonly Item[]): void;
};

type Source<Item> = {
  saved: Item[];
  save(items: readonly Item[]): void;
  fetch(): Promise<Item[]>;
};

/** A list that lives on the player, shown from the phone's copy until a fresh one arrives. */
export function createSavedList<Item>({ saved, save, fetch }: Source<Item>): SavedList<Item> {
  const state = proxy<ListState<Item>>({
    items: ref(saved),
    isLoaded: saved.length > 0,
    error: null,
  });
  let turn = 0;
  let shownTurn = 0;

  function show(items: readonly Item[], knownInTurn: number): void {
    // A slow reply must not undo a change, or a list, that came after its request.
    if (knownInTurn < shownTurn) return;
    shownTurn = knownInTurn;
    state.isLoaded = true;
    state.error = null;
    if (isEqual(items, state.items)) return;
    state.items = ref(items);
    save(items);
  }

  return {
    state,
    async refresh() {
      turn += 1;
      const askedInTurn = turn;
      try {
        const items = await fetch();
        show(items, askedInTurn);
        return items;
      } catch (error) {
        if (askedInTurn >= shownTurn) state.error = messageOf(error);
        throw error;
      }
    },
    set(items) {
      turn += 1;
      show(items, turn);
    },
  };
}
