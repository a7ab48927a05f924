import { getRequiredDayCount } from "@inchstone/domain";
import { useEffect, useEffectEvent, useRef } from "react";
import { useWatch } from "react-hook-form";
import { useFormatter } from "../../../components/appContexts";
import { selectToday } from "../../../store/clockSlice";
import { useAppSelector } from "../../../store/hooks";
import type { GoalForm } from "./goalForm";

type DefaultOptions = { isNew: boolean; hasDefaultTarget: boolean };

/**
 * Until the user sets them, a new goal's start follows today, and the default target of one a day
 * follows the number of days a week.
 */
export function useNewGoalDefaults(
  form: GoalForm,
  { isNew, hasDefaultTarget }: DefaultOptions,
): void {
  const { formatAmountInput } = useFormatter();
  const { control, watch } = form;
  const today = useAppSelector(selectToday);
  const dayCount = getRequiredDayCount(useWatch({ control, name: "rule" }));
  const isTargetDefaultRef = useRef(hasDefaultTarget);

  const setDefaultStart = useEffectEvent((defaultValue: string): void => {
    if (isNew && !form.getFieldState("startDate").isDirty)
      form.resetField("startDate", { defaultValue });
  });
  const setDefaultTarget = useEffectEvent((target: number): void => {
    if (isTargetDefaultRef.current) form.setValue("target", formatAmountInput(target));
  });

  useEffect(() => setDefaultStart(today), [today]);
  useEffect(() => setDefaultTarget(dayCount), [dayCount]);
  useEffect(() => {
    const { unsubscribe } = watch((_values, { name, type }) => {
      if (name === "target" && type === "change") isTargetDefaultRef.current = false;
    });
    return unsubscribe;
  }, [watch]);
}
