import {
  calculateDailyTarget,
  fromHundredths,
  getRequiredDayCount,
  type ScheduleRule,
} from "@inchstone/domain";
import type { ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useFormatter } from "../../../components/appContexts";
import { Card } from "../../../components/Card";
import { Chip } from "../../../components/form/Chip";
import { TextField } from "../../../components/form/TextField";
import { Text } from "../../../components/Text";
import { inflectUnit, PRESET_UNITS } from "../../../format/units";
import type { GoalForm } from "./goalForm";
import { useTypedTarget } from "./useTypedTarget";

function getTargetCaption({ kind, monthDays }: ScheduleRule): string {
  return {
    daily: "Target per day",
    weekdays: "Target per day",
    weeklyCount: "Target per week",
    monthly: monthDays.length === 1 ? "Target per month" : "Target each time",
    yearly: "Target per year",
    interval: "Target each time",
  }[kind];
}

export function TargetFields({ form }: { form: GoalForm }): ReactNode {
  const { control } = form;
  const { formatQuantity } = useFormatter();
  const presetUnit = useController({ control, name: "presetUnit" }).field;
  const [rule, customUnit, targetText, stepText] = useWatch({
    control,
    name: ["rule", "customUnit", "target", "step"],
  });
  const target = useTypedTarget(form);
  const unit = presetUnit.value ?? customUnit.trim();

  return (
    <Card className="gap-3 p-4">
      <View className="flex-row flex-wrap gap-2">
        {[...PRESET_UNITS, null].map((preset) => (
          <Chip
            key={preset ?? "custom"}
            label={preset ?? "Other unit…"}
            isSelected={presetUnit.value === preset}
            onPress={() => presetUnit.onChange(preset)}
          />
        ))}
      </View>
      {presetUnit.value === null && (
        <TextField
          control={control}
          name="customUnit"
          label="Unit"
          caption="Unit"
          placeholder="km, glasses, euros"
          autoCapitalize="none"
          returnKeyType="done"
        />
      )}
      <View className="flex-row flex-wrap gap-3">
        <View className="grow basis-36">
          <TextField
            control={control}
            name="target"
            label="Target"
            caption={getTargetCaption(rule)}
            suffix={inflectUnit(unit, Number(targetText))}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
        <View className="grow basis-36">
          <TextField
            control={control}
            name="step"
            label="Step"
            caption="Each + adds"
            suffix={inflectUnit(unit, Number(stepText))}
            inputMode="decimal"
            selectTextOnFocus
          />
        </View>
      </View>
      {target !== null && getRequiredDayCount(rule) > 1 && (
        <Text variant="caption" tone="muted">
          At least {formatQuantity(fromHundredths(calculateDailyTarget(target, rule)), unit)} on
          each of {rule.timesPerWeek} days
        </Text>
      )}
    </Card>
  );
}
