import { zodResolver } from "@hookform/resolvers/zod";
import { isRecurring } from "@inchstone/domain";
import { useState } from "react";
import { type FieldErrors, useForm } from "react-hook-form";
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
  RULE_FIELDS,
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

export function useTaskForm({ taskId, date, task }: EditedTask): {
  form: TaskForm;
  fieldProps: TaskFieldProps;
} {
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
    const values = applyFieldChange(form.getValues(), change, today, series);
    for (const name of [...RULE_FIELDS, "dueTime", "reminder"] as const) {
      form.setValue(name, values[name], { shouldDirty: true });
    }
    if (form.formState.isSubmitted) void form.trigger();
  }

  return {
    form,
    fieldProps: { values: form.watch(), errors: form.formState.errors, onChange: changeFields },
  };
}
