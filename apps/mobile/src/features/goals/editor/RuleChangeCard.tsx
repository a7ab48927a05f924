import { planRuleChange } from "@inchstone/domain";
import History from "lucide-react-native/icons/history";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { useFormatter } from "../../../components/appContexts";
import { Switch } from "../../../components/form/Switch";
import { ListCard } from "../../../components/list/ListCard";
import { ListRow } from "../../../components/list/ListRow";
import type { GoalSummary } from "../../../store/goals/goalSummary";
import type { GoalForm } from "./goalForm";
import { useTypedTarget } from "./useTypedTarget";

const LABEL = "Apply to past days too";

/** Shown while a new target or schedule would leave past days under the old one. */
export function RuleChangeCard({
  form,
  summary,
}: {
  form: GoalForm;
  summary: GoalSummary;
}): ReactNode {
  const { control } = form;
  const { formatInlineDate } = useFormatter();
  const appliesToPast = useController({ control, name: "appliesToPast" }).field;
  const rule = useWatch({ control, name: "rule" });
  const target = useTypedTarget(form) ?? summary.goal.target;
  const { effectiveDate } = planRuleChange(summary, target, rule);
  if (effectiveDate === null) return null;

  return (
    <ListCard>
      <ListRow
        icon={History}
        title={LABEL}
        subtitle={
          appliesToPast.value
            ? "Your whole history will be recalculated."
            : `Your change applies from ${formatInlineDate(effectiveDate)}. Earlier days keep their results.`
        }
        control={
          <Switch label={LABEL} isOn={appliesToPast.value} onChange={appliesToPast.onChange} />
        }
      />
    </ListCard>
  );
}
