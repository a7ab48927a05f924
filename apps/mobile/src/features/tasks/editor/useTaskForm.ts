import { zodResolver } from "@hookform/resolvers/zod";
import { isRecurring } from "@inchstone/domain";
import { useState } from "react";
import { type FieldErrors, useForm } from "react-hook-form";
import { shallowEqual } from "react-redux";
import { useFormatter } from "../../../components/appContexts";
import { selectToday } from "../../../store/clockSlice";
import { useAppSelector, useAppStore } from "../../../store/hooks";
import { findTaskReminder } from "../../../store/tasks/taskReminder";
import type { TaskInput } from "../../../store/tasks/taskThunks";
import { applyFieldChange } from "./applyFieldChange";
import {
  createBlankInput,
  createTaskSchema,
  findFirstDate,
  type TaskForm,
  toTaskInput,
} from "./taskForm";
import type { EditedTask } from "./useEditedTask";

/** The props of each group of fields. */
export type TaskFieldProps = {
  values: TaskInput;
  errors: FieldErrors<TaskInput>;
  onChange(change: Partial<TaskInput>): void;
};

export type TaskFormState = {
  form: TaskForm;
  fieldProps: TaskFieldProps;
  /** True while unsaved edits change the due days, which may no longer include the occurrence. */
  isRuleEdited: boolean;
};

export const RULE_FIELDS = ["dueDate", "recurrence", "recurWeekdays", "recurrenceEndDate"] as const;

export function useTaskForm({ taskId, date, task }: EditedTask): TaskFormState {
  const store = useAppStore();
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const [defaultValues] = useState(() =>
    task
      ? toTaskInput(task, findTaskReminder(store.getState(), taskId))
      : createBlankInput(taskId, date),
  );
  const form = useForm<TaskInput>({
    defaultValues,
    resolver: (values, ...rest) => {
      const schema = createTaskSchema(formatter, values, findFirstDate(task, values, today));
      return zodResolver(schema)(values, ...rest);
    },
  });

  function changeFields(change: Partial<TaskInput>): void {
    const series = isRecurring(defaultValues)
      ? { startDate: defaultValues.dueDate, occurrenceDate: date }
      : null;
    const nextValues = applyFieldChange(form.getValues(), change, today, series);
    for (const name of [...RULE_FIELDS, "dueTime", "reminder"] as const) {
      form.setValue(name, nextValues[name], { shouldDirty: true });
    }
    if (form.formState.isSubmitted) void form.trigger();
  }

  const values = form.watch();
  return {
    form,
    fieldProps: { values, errors: form.formState.errors, onChange: changeFields },
    isRuleEdited: RULE_FIELDS.some((name) => !shallowEqual(values[name], defaultValues[name])),
  };
}
