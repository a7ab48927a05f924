import { MAX_TARGET, parseAmount } from "@inchstone/domain";
import { useWatch } from "react-hook-form";
import { useFormatter } from "../../../components/appContexts";
import type { GoalForm } from "./goalForm";

/** The target as typed so far, or null while it is not valid. */
export function useTypedTarget({ control }: GoalForm): number | null {
  const { groupingSeparator } = useFormatter();
  return parseAmount(useWatch({ control, name: "target" }), {
    groupingSeparator,
    maximum: MAX_TARGET,
  }).amount;
}
