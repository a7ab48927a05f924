import { type ReactNode, type Ref, useState } from "react";
import {
  type FocusEvent,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
  Platform,
} from "react-native";
import { useThemeColors } from "../../theme/useThemeColors";

export type TextInputProps = NativeTextInputProps & {
  /** The accessible name. */
  label: string;
  ref?: Ref<NativeTextInput>;
};

/** An unframed input in the theme's colours. `className` must set the font and its size. */
export function TextInput({
  label,
  className = "",
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...props
}: TextInputProps): ReactNode {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event: FocusEvent): void {
    // iOS ignores `selectTextOnFocus` when the focus comes from `autoFocus`.
    if (selectTextOnFocus && Platform.OS === "ios") {
      (event.currentTarget as NativeTextInput).setSelection(0, props.value?.length ?? 0);
    }
    setIsFocused(true);
    onFocus?.(event);
  }

  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      // Android draws this colour opaque behind the text. Its theme already has the accent.
      selectionColor={Platform.OS === "ios" ? colors.accent : undefined}
      // While this is true, Android selects all again when the focused input is resized.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      onFocus={handleFocus}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      className={`min-w-0 p-0 text-text ${className}`}
      {...props}
    />
  );
}
