import { isRecurring, isSeriesOccurrence } from "@inchstone/domain";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import Flag from "lucide-react-native/icons/flag";
import Info from "lucide-react-native/icons/info";
import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useFormatter } from "../../../components/appContexts";
import { Banner } from "../../../components/Banner";
import { Button } from "../../../components/Button";
import { DateRow } from "../../../components/form/DateRow";
import { IconButton } from "../../../components/IconButton";
import { ListCard } from "../../../components/list/ListCard";
import { ListRow } from "../../../components/list/ListRow";
import { SectionHeader } from "../../../components/SectionHeader";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { selectToday } from "../../../store/clockSlice";
import { useAppSelector } from "../../../store/hooks";
import { selectTasksEnabled } from "../../../store/settings";
import { DueFields } from "./DueFields";
import { RepeatCard } from "./RepeatCard";
import { TitleCard } from "./TitleCard";
import type { TaskEditorParams } from "./useEditedTask";
import { useTaskEditor } from "./useTaskEditor";

export function TaskEditor(params: TaskEditorParams): ReactNode {
  const { formatDate } = useFormatter();
  const today = useAppSelector(selectToday);
  const tasksEnabled = useAppSelector(selectTasksEnabled);
  const editor = useTaskEditor(params);
  const { form, fieldProps, isNew, task, occurrence, submitForm } = editor;
  const { values, errors, onChange } = fieldProps;

  const endRow = isRecurring(values) && (
    <DateRow
      icon={Flag}
      title="Ends"
      date={values.recurrenceEndDate}
      defaultDate={values.dueDate && values.dueDate > today ? values.dueDate : today}
      emptyLabel="Never"
      error={errors.recurrenceEndDate?.message}
      onChange={(recurrenceEndDate) => onChange({ recurrenceEndDate })}
    />
  );
  const moveRow = occurrence && !editor.isRuleEdited && (
    <ListRow
      icon={CalendarClock}
      title={
        isSeriesOccurrence(occurrence)
          ? `Move ${formatDate(occurrence.date)} to another day`
          : "Move to another day"
      }
      onPress={() => editor.requestMove(occurrence)}
    />
  );
  const deleteButton = task && (
    <IconButton
      label="Delete"
      icon={Trash}
      variant="danger"
      onPress={() => editor.requestDeletion(task)}
    />
  );

  return (
    <ScrollScreen
      title={isNew ? "New task" : "Edit task"}
      dismissLabel="Close"
      actions={deleteButton}
      submitCount={form.formState.submitCount}
      footer={<Button label="Save" isBusy={form.formState.isSubmitting} onPress={submitForm} />}
    >
      {!isNew && !task && (
        <Banner icon={Info} message="This task was deleted on another device. Save to keep it." />
      )}
      {!tasksEnabled && (
        <Banner
          icon={Info}
          message="Tasks are off. Turn them on in Settings to see this task again."
        />
      )}
      <TitleCard form={form} isNew={isNew} occurrence={occurrence} onSubmit={submitForm} />
      <DueFields {...fieldProps} />
      <SectionHeader title="Repeat" />
      <RepeatCard {...fieldProps} storedTask={task} />
      {(endRow || moveRow) && (
        <ListCard>
          {endRow}
          {moveRow}
        </ListCard>
      )}
    </ScrollScreen>
  );
}
