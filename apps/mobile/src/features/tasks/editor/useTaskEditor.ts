import type { Task, TaskOccurrence } from "@inchstone/domain";
import { useState } from "react";
import { useDiscardGuard } from "../../../components/form/useDiscardGuard";
import { useCloseScreen } from "../../../components/screen/useCloseScreen";
import { useAppStore } from "../../../store/hooks";
import { mergeEdits } from "../../../store/mergeEdits";
import { selectTaskContext } from "../../../store/tasks/taskContext";
import { findTaskReminder } from "../../../store/tasks/taskReminder";
import { saveTask, type TaskInput } from "../../../store/tasks/taskThunks";
import { useSave } from "../../useSave";
import { useTaskDeletion } from "../useTaskDeletion";
import { useTaskMove } from "../useTaskMove";
import { toTaskInput } from "./taskForm";
import { type EditedTask, type TaskEditorParams, useEditedTask } from "./useEditedTask";
import { RULE_FIELDS, type TaskFormState, useTaskForm } from "./useTaskForm";

type TaskEditorState = EditedTask &
  TaskFormState & {
    submitForm(): Promise<void>;
    requestMove(occurrence: TaskOccurrence): Promise<void>;
    requestDeletion(task: Task): Promise<void>;
  };

export function useTaskEditor(params: TaskEditorParams): TaskEditorState {
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const saveChange = useSave();
  const requestTaskDeletion = useTaskDeletion();
  const { requestMoveDate, moveOccurrence } = useTaskMove();
  const edited = useEditedTask(params);
  const [snapshot, setSnapshot] = useState<EditedTask | null>(null);
  const { form, fieldProps, isRuleEdited } = useTaskForm(edited);
  const { isDirty } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  /** Closes the editor if `action` succeeds. It shows a snapshot meanwhile, so that no row shifts. */
  async function closeEditorOnSuccess(action: () => Promise<boolean>): Promise<void> {
    setSnapshot(edited);
    if (await action()) {
      disableDiscardGuard();
      closeScreen();
    } else {
      setSnapshot(null);
    }
  }

  async function saveInput(input: TaskInput): Promise<boolean> {
    if (edited.task && !isDirty) return true;
    const state = store.getState();
    const task = selectTaskContext(state).tasksById.get(input.id);
    const latest = task ? toTaskInput(task, findTaskReminder(state, task.id)) : input;
    const initial = form.formState.defaultValues as TaskInput;
    return saveChange(saveTask(mergeEdits({ initial, edited: input, latest }, [RULE_FIELDS])));
  }

  async function saveAndMove(input: TaskInput, occurrence: TaskOccurrence): Promise<boolean> {
    const date = await requestMoveDate(occurrence);
    return date !== undefined && (await saveInput(input)) && moveOccurrence(occurrence, date);
  }

  return {
    ...(snapshot ?? edited),
    form,
    fieldProps,
    isRuleEdited,
    submitForm: form.handleSubmit((input) => closeEditorOnSuccess(() => saveInput(input))),
    requestMove: (occurrence) =>
      form.handleSubmit((input) => closeEditorOnSuccess(() => saveAndMove(input, occurrence)))(),
    requestDeletion: (task) =>
      closeEditorOnSuccess(() => requestTaskDeletion(task, edited.occurrence)),
  };
}
