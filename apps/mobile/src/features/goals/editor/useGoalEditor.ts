import { zodResolver } from "@hookform/resolvers/zod";
import type { ScheduleRule } from "@inchstone/domain";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm } from "react-hook-form";
import { useFormatter, useServices } from "../../../components/appContexts";
import { useDiscardGuard } from "../../../components/form/useDiscardGuard";
import { useConfirmation } from "../../../components/overlay/useChoiceSheet";
import { selectToday } from "../../../store/clockSlice";
import { selectGoalSummaries, selectGoalSummary } from "../../../store/goals/goalSelectors";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import {
  applyGoalInput,
  deleteGoal,
  type GoalInput,
  saveGoal,
} from "../../../store/goals/goalThunks";
import { useAppSelector, useAppStore } from "../../../store/hooks";
import { listOwnerReminders, toReminderInput } from "../../../store/reminders/reminderRecords";
import type { RootState } from "../../../store/storeTypes";
import { useSave } from "../../useSave";
import type { GoalIdea } from "../goalIdeas";
import { useStreakDropConfirmation } from "../useStreakDropConfirmation";
import {
  createBlankIdea,
  createGoalSchema,
  type GoalForm,
  type GoalFormValues,
  getExtendedEndDate,
  toFormValues,
} from "./goalForm";

export type GoalEditorParams = {
  /** Absent for a new goal. */
  goalId?: string;
  idea?: GoalIdea;
  /** Proposes a later end date for a completed goal. */
  isExtension?: boolean;
  /** Set by the schedule picker when it closes. */
  pickedRule?: ScheduleRule;
};

type GoalEditor = {
  form: GoalForm;
  /** Undefined for a new goal. */
  summary: GoalSummary | undefined;
  submitForm(): Promise<void>;
  requestDeletion(): Promise<void>;
};

function getInitialInput(
  state: RootState,
  params: GoalEditorParams,
  generateId: () => string,
): GoalInput {
  const summary = selectGoalSummary(state, params.goalId);
  if (summary) {
    const { goal, schedule } = summary;
    const endDate = params.isExtension ? getExtendedEndDate(summary) : goal.endDate;
    const reminders = listOwnerReminders(state, goal.id).map(toReminderInput);
    return { fields: { ...goal, endDate }, rule: schedule, reminders, appliesToPast: false };
  }
  const { rule, ...idea } = params.idea ?? createBlankIdea(selectGoalSummaries(state).length);
  const fields = {
    ...idea,
    id: generateId(),
    scheduleId: generateId(),
    customCategory: null,
    startDate: selectToday(state),
    endDate: null,
  };
  return { fields, rule, reminders: [], appliesToPast: false };
}

export function useGoalEditor(params: GoalEditorParams): GoalEditor {
  const store = useAppStore();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { generateId } = useServices();
  const saveChange = useSave();
  const requestConfirmation = useConfirmation();
  const confirmStreakDrop = useStreakDropConfirmation();
  const summary = useAppSelector((state) => selectGoalSummary(state, params.goalId));
  const [original] = useState(summary);
  const [defaultValues] = useState(() =>
    toFormValues(formatter, getInitialInput(store.getState(), params, generateId)),
  );
  const form = useForm<GoalFormValues, unknown, GoalInput>({
    defaultValues,
    resolver: (values, ...rest) =>
      zodResolver(createGoalSchema(formatter, values))(values, ...rest),
  });
  const disableDiscardGuard = useDiscardGuard(form.formState.isDirty);

  const applyPickedRule = useEffectEvent((rule: ScheduleRule): void => {
    // The default of one session a day follows the number of days, until another target is typed.
    const getDefaultTarget = ({ timesPerWeek }: ScheduleRule): string =>
      formatter.formatAmountInput(timesPerWeek ?? 1);
    if (!original && form.getValues("target") === getDefaultTarget(form.getValues("rule"))) {
      form.setValue("target", getDefaultTarget(rule));
    }
    form.setValue("rule", rule, { shouldDirty: true });
  });

  useEffect(() => {
    if (params.pickedRule) applyPickedRule(params.pickedRule);
  }, [params.pickedRule]);

  async function saveInput(input: GoalInput): Promise<void> {
    const changes = summary ? [{ before: summary, after: applyGoalInput(summary, input) }] : [];
    if (!(await confirmStreakDrop(changes)) || !(await saveChange(saveGoal(input, original))))
      return;
    disableDiscardGuard();
    navigation.goBack();
  }

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: "Delete this goal?",
      message: `“${defaultValues.name}” and all its entries and milestones will be deleted. To keep its history, archive it instead.`,
      confirmLabel: "Delete goal",
    });
    if (!isConfirmed || !(await saveChange(deleteGoal(defaultValues.id)))) return;
    disableDiscardGuard();
    const isOverGoalDetail = navigation.getState()?.routes.at(-2)?.name === "GoalDetail";
    navigation.dispatch(StackActions.pop(isOverGoalDetail ? 2 : 1));
  }

  return { form, summary, submitForm: form.handleSubmit(saveInput), requestDeletion };
}
