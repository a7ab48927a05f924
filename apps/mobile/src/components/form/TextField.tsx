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
        <TextInput
          {...inputProps}
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          className="min-h-touch flex-1 font-medium"
          // A line height would shift the text of an iOS input off centre.
          style={{ fontSize: FONT_SIZES.heading[0] }}
        />
        {suffix !== undefined && (
          <Text tone="muted" numberOfLines={1} className="max-w-[55%]">
            {suffix}
          </Text>
        )}
      </View>
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}
