import { findEntryDateError, listPresetAmounts, MAX_AMOUNT, parseAmount } from "@inchstone/domain";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Trash from "lucide-react-native/icons/trash";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { View } from "react-native";
import { useFormatter } from "../../components/appContexts";
import { Banner } from "../../components/Banner";
import { Button } from "../../components/Button";
import { Chip } from "../../components/form/Chip";
import { FieldError } from "../../components/form/FieldError";
import { TextField } from "../../components/form/TextField";
import { IconButton } from "../../components/IconButton";
import { Sheet } from "../../components/overlay/Sheet";
import { Text } from "../../components/Text";
import { joinDetails } from "../../format/joinDetails";
import { inflectUnit } from "../../format/units";
import { selectToday } from "../../store/clockSlice";
import { selectGoalSummary } from "../../store/goals/goalSelectors";
import { useAppSelector } from "../../store/hooks";
import { GoalIconTile } from "../goals/GoalIconTile";
import { describeDeadline, describeProgress } from "../goals/progressText";
import { AmountInput } from "./AmountInput";
import { EntryDateField } from "./EntryDateField";
import { describeEntryEffect } from "./entryText";
import { type LogSheetProps, useLogForm } from "./useLogForm";

export function LogSheet(props: LogSheetProps): ReactNode {
  const { goal, entry, isNew } = props;
  const formatter = useFormatter();
  const today = useAppSelector(selectToday);
  const summary = useAppSelector((state) => selectGoalSummary(state, goal.id));
  const { form, submitForm, requestClose, removeEntry } = useLogForm(props);
  const [amountText, pickedDate] = useWatch({ control: form.control, name: ["amount", "date"] });
  const { amount } = parseAmount(amountText, {
    groupingSeparator: formatter.groupingSeparator,
    maximum: MAX_AMOUNT,
  });
  const date = pickedDate ?? today;
  const period = summary && date === today ? summary.currentPeriod : null;
  const isValid = amount !== null && findEntryDateError(goal, date, today) === null;
  const effect =
    summary &&
    isValid &&
    describeEntryEffect(formatter, summary, { date, amount }, isNew ? null : entry);

  const header = (
    <View className="flex-row items-center gap-2">
      <GoalIconTile goal={goal} />
      <View className="ml-1 flex-1">
        <Text role="heading" variant="heading" isConstrained>
          {isNew ? "Log progress" : "Edit entry"}
        </Text>
        <Text variant="caption" tone="muted" isConstrained numberOfLines={2}>
          {joinDetails(
            goal.name,
            period &&
              `${describeProgress(formatter, period, goal.unit)} ${describeDeadline(formatter, period, today)}`,
          )}
        </Text>
      </View>
      {!isNew && (
        <IconButton label="Delete entry" icon={Trash} variant="danger" onPress={removeEntry} />
      )}
      <IconButton label="Close" icon={X} variant="control" onPress={requestClose} />
    </View>
  );

  return (
    <Sheet
      header={header}
      onDismiss={requestClose}
      footer={
        summary ? (
          <Button label="Save" isBusy={form.formState.isSubmitting} onPress={submitForm} />
        ) : (
          <Banner icon={Trash} variant="error" message="This goal was deleted on another device." />
        )
      }
    >
      <View className="items-center">
        <AmountInput
          form={form}
          unit={inflectUnit(goal.unit, amount ?? 0)}
          autoFocus={isNew}
          onSubmit={submitForm}
        />
        <View className="min-h-[18px]">
          <FieldError message={form.formState.errors.amount?.message} />
          {effect && (
            <Text
              variant="label"
              tone={effect.meetsTarget ? "success" : "muted"}
              className="text-center"
            >
              {effect.message}
            </Text>
          )}
        </View>
      </View>
      <View className="flex-row justify-center gap-2">
        {listPresetAmounts(goal.step).map((preset) => (
          <Chip
            key={preset}
            label={formatter.formatAmount(preset)}
            className="max-w-[50%] flex-1"
            isSelected={preset === amount}
            onPress={() =>
              form.setValue("amount", formatter.formatAmountInput(preset), {
                shouldValidate: true,
                shouldDirty: true,
              })
            }
          />
        ))}
      </View>
      <EntryDateField form={form} today={today} />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        icon={PencilLine}
        placeholder="Add a note"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </Sheet>
  );
}
