import type { StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { Button } from "../../../components/Button";
import { SectionHeader } from "../../../components/SectionHeader";
import { ScrollScreen } from "../../../components/screen/ScrollScreen";
import { GoalReminders } from "../../reminders/GoalReminders";
import { IdentityFields } from "./IdentityFields";
import { RuleChangeCard } from "./RuleChangeCard";
import { ScheduleFields } from "./ScheduleFields";
import { TargetFields } from "./TargetFields";
import { type GoalEditorParams, useGoalEditor } from "./useGoalEditor";

export function GoalEditorScreen({ route }: StaticScreenProps<GoalEditorParams>): ReactNode {
  const { form, summary, submitForm, requestDeletion } = useGoalEditor(route.params);
  const { control, formState } = form;
  const reminders = useController({ control, name: "reminders" }).field;
  const rule = useWatch({ control, name: "rule" });
  return (
    <ScrollScreen
      title={route.params.goalId ? "Edit goal" : "New goal"}
      dismissLabel="Close"
      submitCount={formState.submitCount}
      footer={<Button label="Save" isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      <IdentityFields form={form} />
      <SectionHeader title="When" />
      <ScheduleFields form={form} />
      <SectionHeader title="What counts as progress" />
      <TargetFields form={form} />
      {summary && <RuleChangeCard form={form} summary={summary} />}
      <GoalReminders reminders={reminders.value} rule={rule} onChange={reminders.onChange} />
      {summary && <Button label="Delete" variant="plainDanger" onPress={requestDeletion} />}
    </ScrollScreen>
  );
}
