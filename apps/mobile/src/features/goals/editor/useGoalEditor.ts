import { zodResolver } from "@hookform/resolvers/zod";
import type { ScheduleRule } from "@inchstone/domain";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useFormatter, useServices } from "../../../components/appContexts";
import { useDiscardGuard } from "../../../components/form/useDiscardGuard";
import { useConfirmation } from "../../../components/overlay/useChoiceSheet";
import { useCloseScreen } from "../../../components/screen/useCloseScreen";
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
import { useSave } from "../../useSave";
import type { GoalTemplate } from "../goalTemplates";
import { useStreakDropConfirmation } from "../useStreakDropConfirmation";
import {
  createDefaultTemplate,
  createGoalSchema,
  type GoalForm,
  type GoalFormValues,
  getExtendedEndDate,
  toFormValues,
} from "./goalForm";
import { createGoalInput, mergeGoalEdits, readGoalInput } from "./goalInput";
import { useNewGoalDefaults } from "./useNewGoalDefaults";

export type GoalEditorParams = {
  /** Absent for a new goal. */
  goalId?: string;
  template?: GoalTemplate;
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

export function useGoalEditor(params: GoalEditorParams): GoalEditor {
  const store = useAppStore();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { generateId } = useServices();
  const closeScreen = useCloseScreen();
  const saveChange = useSave();
  const requestConfirmation = useConfirmation();
  const confirmStreakDrop = useStreakDropConfirmation();
  const summary = useAppSelector((state) => selectGoalSummary(state, params.goalId));
  const [original] = useState(summary);
  const [initial] = useState(() => {
    const state = store.getState();
    const template = params.template ?? createDefaultTemplate(selectGoalSummaries(state).length);
    return original
      ? readGoalInput(state, original)
      : createGoalInput(template, selectToday(state), generateId);
  });
  const endDate =
    original && params.isExtension ? getExtendedEndDate(original) : initial.fields.endDate;
  const form = useForm<GoalFormValues, unknown, GoalInput>({
    defaultValues: { ...toFormValues(formatter, initial), endDate },
    resolver: (values, ...rest) =>
      zodResolver(createGoalSchema(formatter, values))(values, ...rest),
  });
  const { isDirty } = form.formState;
  const disableDiscardGuard = useDiscardGuard(isDirty);

  const { setValue } = form;
  useNewGoalDefaults(form, { isNew: !original, hasDefaultTarget: !original && !params.template });

  useEffect(() => {
    if (params.pickedRule) setValue("rule", params.pickedRule, { shouldDirty: true });
  }, [params.pickedRule, setValue]);

  async function saveInput(edited: GoalInput): Promise<void> {
    if (original && !isDirty && !params.isExtension) return closeScreen();
    const input = summary
      ? mergeGoalEdits({ initial, edited, latest: readGoalInput(store.getState(), summary) })
      : edited;
    const changes = summary ? [{ before: summary, after: applyGoalInput(summary, input) }] : [];
    if (!(await confirmStreakDrop(changes)) || !(await saveChange(saveGoal(input, original))))
      return;
    disableDiscardGuard();
    closeScreen();
  }

  async function requestDeletion(): Promise<void> {
    const isOverGoalDetail = navigation.getState()?.routes.at(-2)?.name === "GoalDetail";
    const isConfirmed = await requestConfirmation({
      title: "Delete this goal?",
      message: `“${initial.fields.name}” and all its entries and milestones will be deleted. To keep its history, archive it instead.`,
      confirmLabel: "Delete goal",
    });
    if (!isConfirmed || !(await saveChange(deleteGoal(initial.fields.id)))) return;
    disableDiscardGuard();

    closeScreen(isOverGoalDetail ? 2 : 1);
  }

  return { form, summary, submitForm: form.handleSubmit(saveInput), requestDeletion };
}
