import { type ReactNode, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { View } from "react-native";
import { FONT_SIZES } from "../../theme/tokens";
import { Icon, type IconComponent } from "../Icon";
import { Text } from "../Text";
import { FieldError } from "./FieldError";
import { TextInput, type TextInputProps } from "./TextInput";

type TextFieldProps<Values extends FieldValues, Output> = TextInputProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** A visible label above the field. */
  caption?: string;
  icon?: IconComponent;
  suffix?: string;
};

/** Lies over the input, which keeps its full width. An invisible copy of `value` offsets `suffix`. */
function Suffix({ value, suffix }: { value: string; suffix: string }): ReactNode {
  return (
    <View className="pointer-events-none absolute inset-0 flex-row items-center gap-1.5 overflow-hidden">
      <Text
        aria-hidden
        variant="heading"
        weight="medium"
        numberOfLines={1}
        className="shrink-0 opacity-0"
      >
        {value}
      </Text>
      <Text tone="muted" numberOfLines={1} className="flex-1">
        {suffix}
      </Text>
    </View>
  );
}

/** A framed text input bound to a form field, with its error below. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  caption,
  icon,
  suffix,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const focusClass = isFocused ? "border-accent" : "border-control";
  return (
    <View className="gap-1.5">
      {caption !== undefined && (
        <Text variant="caption" weight="medium" tone="muted">
          {caption}
        </Text>
      )}
      <View
        className={`min-h-field flex-row items-center gap-2 rounded-field border-2 bg-control px-3 ${fieldState.error ? "border-danger" : focusClass}`}
      >
        {icon && <Icon icon={icon} tone="muted" />}
        <View className="flex-1">
          <TextInput
            {...inputProps}
            ref={field.ref}
            value={field.value}
            onChangeText={field.onChange}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="min-h-touch font-medium"
            // A line height would shift the text of an iOS input off centre.
            style={{ fontSize: FONT_SIZES.heading[0] }}
          />
          {suffix !== undefined && <Suffix value={field.value} suffix={suffix} />}
        </View>
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
