import type { ReactNode, Ref } from "react";
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from "react-native";
import { useThemeColors } from "../../theme/useThemeColors";

export type TextInputProps = NativeTextInputProps & {
  /** The accessible name. */
  label: string;
  ref?: Ref<NativeTextInput>;
};

/** An unframed input in the theme's colours. `className` must set the font and its size. */
export function TextInput({ label, className = "", ...props }: TextInputProps): ReactNode {
  const colors = useThemeColors();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      selectionColor={colors.accent}
      className={`min-w-0 p-0 text-text ${className}`}
      {...props}
    />
  );
}
