import type { Goal, LocalDate, ProgressEntry } from "@inchstone/domain";
import { useOverlay } from "../../components/overlay/OverlayProvider";
import { createEntryDraft } from "../../store/entries/entryThunks";
import { useAppDispatch } from "../../store/hooks";
import { LogSheet } from "./LogSheet";

type LogSheetActions = {
  /** `date` defaults to today. */
  addEntry(goal: Goal, date?: LocalDate): void;
  editEntry(goal: Goal, entry: ProgressEntry): void;
};

export function useLogSheet(): LogSheetActions {
  const dispatch = useAppDispatch();
  const openOverlay = useOverlay();
  return {
    addEntry(goal, date) {
      const draft = dispatch(createEntryDraft(goal));
      const entry = { ...draft, date: date ?? draft.date };
      void openOverlay((close) => <LogSheet goal={goal} entry={entry} isNew onClose={close} />);
    },
    editEntry(goal, entry) {
      void openOverlay((close) => (
        <LogSheet goal={goal} entry={entry} isNew={false} onClose={close} />
      ));
    },
  };
}
