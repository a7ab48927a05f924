import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { TextInput } from "../../components/form/TextInput";
import { Text } from "../../components/Text";
import type { LogForm } from "./useLogForm";

type AmountInputProps = { form: LogForm; unit: string; autoFocus: boolean; onSubmit(): void };

export function AmountInput({ form, unit, autoFocus, onSubmit }: AmountInputProps): ReactNode {
  const { field } = useController({ control: form.control, name: "amount" });
  const fontSize = field.value.length > 5 ? 40 : 60;
  return (
    <View className="max-w-full flex-row flex-wrap items-end justify-center">
      <View className="min-w-touch max-w-full">
        {/* An input does not grow with its text, so an invisible copy gives it its width. */}
        <Text
          aria-hidden
          weight="bold"
          numberOfLines={1}
          allowFontScaling={false}
          className="px-1 opacity-0"
          style={{ fontSize, lineHeight: 76 }}
        >
          {field.value || "0"}
        </Text>
        <TextInput
          ref={field.ref}
          label="Amount"
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => onSubmit()}
          placeholder="0"
          inputMode="decimal"
          autoFocus={autoFocus}
          selectTextOnFocus
          allowFontScaling={false}
          className="absolute size-full text-center font-bold"
          style={{ fontSize }}
        />
      </View>
      <Text variant="title" weight="regular" tone="muted" isConstrained className="pb-2.5">
        {unit}
      </Text>
    </View>
  );
}
