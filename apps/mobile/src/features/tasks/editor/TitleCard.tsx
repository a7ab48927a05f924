import { isSeriesOccurrence, type TaskOccurrence } from "@inchstone/domain";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { FieldError } from "../../../components/form/FieldError";
import { TextInput } from "../../../components/form/TextInput";
import { ListCard } from "../../../components/list/ListCard";
import { ListRow } from "../../../components/list/ListRow";
import { CheckboxMark } from "../CheckboxMark";
import { useTaskToggle } from "../useTaskToggle";
import type { TaskForm } from "./taskForm";

type TitleCardProps = {
  form: TaskForm;
  isNew: boolean;
  occurrence: TaskOccurrence | null;
  onSubmit(): void;
};

/** Saves at once, as the checkbox of a list row does. */
function DoneRow({ occurrence }: { occurrence: TaskOccurrence }): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const toggleTask = useTaskToggle();
  const isDone = occurrence.completedAt !== null;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isDone}
      leading={
        <View className="-mx-0.5">
          <CheckboxMark isChecked={isDone} />
        </View>
      }
      title={isDone ? "Done" : "Mark as done"}
      value={isSeriesOccurrence(occurrence) && formatRelativeDate(occurrence.date, "medium")}
      hasChevron={false}
      onPress={() => toggleTask(occurrence)}
    />
  );
}

export function TitleCard({ form, isNew, occurrence, onSubmit }: TitleCardProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name: "title" });
  return (
    <ListCard>
      <View>
        <TextInput
          ref={field.ref}
          label="Title"
          placeholder="What needs doing?"
          value={field.value}
          onChangeText={field.onChange}
          autoFocus={isNew}
          multiline
          returnKeyType="done"
          submitBehavior="blurAndSubmit"
          // react-native-web reads only this older name of `submitBehavior`.
          blurOnSubmit
          onSubmitEditing={() => onSubmit()}
          className="px-4 py-4 font-semibold text-title"
        />
        {fieldState.error && (
          <View className="-mt-2 px-4 pb-3">
            <FieldError message={fieldState.error.message} />
          </View>
        )}
      </View>
      {occurrence && <DoneRow occurrence={occurrence} />}
    </ListCard>
  );
}
