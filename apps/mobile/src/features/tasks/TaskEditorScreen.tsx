import type { StaticScreenProps } from "@react-navigation/native";
import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { EmptyState } from "../../components/EmptyState";
import { ScrollScreen } from "../../components/screen/ScrollScreen";
import { useAppStore } from "../../store/hooks";
import { selectTaskContext } from "../../store/tasks/taskContext";
import { TaskEditor } from "./editor/TaskEditor";
import type { TaskEditorParams } from "./editor/useEditedTask";

export type { TaskEditorParams };

export function TaskEditorScreen({
  route: { params },
}: StaticScreenProps<TaskEditorParams>): ReactNode {
  const store = useAppStore();
  // A delivered notification can outlive its task. A later deletion keeps the form and its edits.
  const [isMissing] = useState(
    () =>
      params.taskId !== undefined &&
      !selectTaskContext(store.getState()).tasksById.has(params.taskId),
  );
  if (!isMissing) return <TaskEditor {...params} />;
  return (
    <ScrollScreen dismissLabel="Close">
      <EmptyState icon={Trash} title="This task was deleted" message="It won't remind you again." />
    </ScrollScreen>
  );
}
