import type { Unsubscribe } from "../platform/services";
import type { AppStore } from "../store/storeTypes";
import { selectDirtyCount } from "./dirtyRecords";

/** Joins a run of taps into one push, and is over before the user has put the phone away. */
const DEBOUNCE_DELAY_MS = 1000;

const RECORD_FIELDS = ["core", "entries", "tasks", "completions"] as const;

/**
 * Calls `listener` shortly after records change, if any is dirty by then. The dirty count alone
 * would miss a second edit of a dirty record, and would repeat a refused push without end.
 */
export function watchLocalChanges(store: AppStore, listener: () => void): Unsubscribe {
  let previousData = store.getState().data;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = store.subscribe(() => {
    const { data } = store.getState();
    if (RECORD_FIELDS.every((field) => data[field] === previousData[field])) return;
    previousData = data;
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (selectDirtyCount(store.getState()) > 0) listener();
    }, DEBOUNCE_DELAY_MS);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
