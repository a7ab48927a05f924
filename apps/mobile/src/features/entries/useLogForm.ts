import { zodResolver } from "@hookform/resolvers/zod";
import {
  type Goal,
  type LocalDate,
  MAX_AMOUNT,
  type ProgressEntry,
  TEXT_LIMITS,
} from "@inchstone/domain";
import { type UseFormReturn, useForm } from "react-hook-form";
import { z } from "zod";
import { useFormatter } from "../../components/appContexts";
import { createAmountSchema, createTextSchema } from "../../components/form/fieldSchemas";
import { useDiscardConfirmation } from "../../components/form/useDiscardGuard";
import type { Formatter } from "../../format/createFormatter";
import { refreshClock, selectToday } from "../../store/clockSlice";
import { findStoredEntry } from "../../store/entries/entrySelectors";
import { useAppStore } from "../../store/hooks";
import { mergeEdits } from "../../store/mergeEdits";
import { describeEntryDateError } from "./entryText";
import { useEntryDeletion } from "./useEntryDeletion";
import { useEntryCreation, useEntrySaving } from "./useEntrySaving";

export type LogSheetProps = {
  goal: Goal;
  /** Its id is fixed before the sheet opens, so a retry or a double tap stores one record. */
  entry: ProgressEntry;
  isNew: boolean;
  onClose(): void;
};

/** A null `date` is today at the moment of saving, even if midnight passes while the sheet is open. */
type LogFormValues = { amount: string; date: LocalDate | null; note: string };
type LogFormOutput = Pick<ProgressEntry, "amount" | "date" | "note">;

export type LogForm = UseFormReturn<LogFormValues, unknown, LogFormOutput>;

type LogFormActions = {
  form: LogForm;
  submitForm(): Promise<void>;
  requestClose(): Promise<void>;
  removeEntry(): Promise<void>;
};

function createLogSchema(
  formatter: Formatter,
  { goal, entry, isNew }: LogSheetProps,
  today: LocalDate,
): z.ZodType<LogFormOutput, LogFormValues> {
  return z.object({
    amount: createAmountSchema(formatter, MAX_AMOUNT),
    date: z
      .string()
      .nullable()
      .transform((value, context) => {
        const date = value ?? today;
        // A stored entry may keep a date that is now outside the goal's range.
        const isUnchanged = !isNew && date === entry.date;
        const error = describeEntryDateError(formatter, goal, date, today);
        if (error && !isUnchanged) context.addIssue(error);
        return date;
      }),
    note: createTextSchema(TEXT_LIMITS.note).transform((note) => note || null),
  });
}

export function useLogForm(props: LogSheetProps): LogFormActions {
  const { goal, entry, isNew, onClose } = props;
  const store = useAppStore();
  const formatter = useFormatter();
  const createEntry = useEntryCreation();
  const storeEntry = useEntrySaving();
  const deleteEntryWithUndo = useEntryDeletion();
  const confirmDiscard = useDiscardConfirmation();
  const form = useForm<LogFormValues, unknown, LogFormOutput>({
    defaultValues: {
      amount: formatter.formatAmountInput(entry.amount),
      date: isNew && entry.date === selectToday(store.getState()) ? null : entry.date,
      note: entry.note ?? "",
    },
    resolver: (...resolverArguments) => {
      store.dispatch(refreshClock());
      return zodResolver(createLogSchema(formatter, props, selectToday(store.getState())))(
        ...resolverArguments,
      );
    },
  });
  const { isDirty } = form.formState;
  const getLatestEntry = (): ProgressEntry => findStoredEntry(store.getState(), entry) ?? entry;

  return {
    form,
    submitForm: form.handleSubmit(async (values) => {
      const edited = { ...entry, ...values };
      const isSaved = isNew
        ? await createEntry(edited, goal)
        : await storeEntry(mergeEdits({ initial: entry, edited, latest: getLatestEntry() }));
      if (isSaved) onClose();
    }),
    async requestClose() {
      if (!isDirty || (await confirmDiscard())) onClose();
    },
    async removeEntry() {
      if (await deleteEntryWithUndo(getLatestEntry(), goal.unit)) onClose();
    },
  };
}
