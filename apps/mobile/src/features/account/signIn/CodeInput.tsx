import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { TextInput } from "../../../components/form/TextInput";
import { Text } from "../../../components/Text";
import { CARD_SHADOW } from "../../../theme/tokens";
import { CODE_LENGTH } from "./signInInput";

const POSITIONS = Array.from({ length: CODE_LENGTH }, (_digit, position) => position);

/**
 * iOS sends no touches to a view with an opacity of 0.01 or less, so Paste would never show. The
 * tiny font makes any tap put the caret after the last digit.
 */
const INVISIBLE_INPUT_STYLE = { opacity: 0.02, color: "transparent", fontSize: 1 };

type CodeInputProps = { code: string; isInvalid: boolean; onChangeText(text: string): void };

/** Six cells under one invisible text input, which brings paste and one-time-code autofill. */
export function CodeInput({ code, isInvalid, onChangeText }: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  function getBorderClass(position: number): string {
    if (isInvalid) return "border-danger";
    return isFocused && position === code.length ? "border-accent" : "border-surface";
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {POSITIONS.map((position) => (
          <View
            key={position}
            className={`min-h-[62px] flex-1 items-center justify-center rounded-field border-2 bg-surface ${getBorderClass(position)}`}
            style={CARD_SHADOW}
          >
            <Text variant="title" isConstrained>
              {code[position]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        label="Six-digit code"
        value={code}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="absolute inset-0"
        style={INVISIBLE_INPUT_STYLE}
      />
    </View>
  );
}
