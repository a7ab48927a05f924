import type { Task, TaskOccurrence } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useDiscardGuard } from "../../../components/form/useDiscardGuard";
import { saveTask, type TaskInput } from "../../../store/tasks/taskThunks";
import { useSave } from "../../useSave";
import { useTaskDeletion } from "../useTaskDeletion";
import { useTaskMove } from "../useTaskMove";
import { type EditedTask, type TaskEditorParams, useEditedTask } from "./useEditedTask";
import { type TaskFormState, useTaskForm } from "./useTaskForm";

type TaskEditorState = EditedTask &
  TaskFormState & {
    submitForm(): Promise<void>;
    requestMove(occurrence: TaskOccurrence): Promise<void>;
    requestDeletion(task: Task): Promise<void>;
  };

export function useTaskEditor(params: TaskEditorParams): TaskEditorState {
  const navigation = useNavigation();
  const saveChange = useSave();
  const requestTaskDeletion = useTaskDeletion();
  const { requestMoveDate, moveOccurrence } = useTaskMove();
  const edited = useEditedTask(params);
  const [snapshot, setSnapshot] = useState<EditedTask | null>(null);
  const { form, fieldProps, isRuleEdited } = useTaskForm(edited);
  const { isDirty } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  /** Closes the editor if `action` succeeds. It shows a snapshot meanwhile, so that no row shifts. */
  async function closeAfter(action: () => Promise<boolean>): Promise<void> {
    setSnapshot(edited);
    if (await action()) {
      disableDiscardGuard();
      navigation.goBack();
    } else {
      setSnapshot(null);
    }
  }

  /** An untouched form writes nothing, so it cannot overwrite an edit from another device. */
  async function saveInput(input: TaskInput): Promise<boolean> {
    return edited.task && !isDirty ? true : saveChange(saveTask(input));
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
    submitForm: form.handleSubmit((input) => closeAfter(() => saveInput(input))),
    requestMove: (occurrence) =>
      form.handleSubmit((input) => closeAfter(() => saveAndMove(input, occurrence)))(),
    requestDeletion: (task) => closeAfter(() => requestTaskDeletion(task, edited.occurrence)),
  };
}
