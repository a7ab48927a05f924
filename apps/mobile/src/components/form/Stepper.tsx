import { normalizeDigits } from "@inchstone/domain";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { FONT_SIZES } from "../../theme/tokens";
import { IconButton } from "../IconButton";
import { TextInput } from "./TextInput";

type StepperProps = {
  label: string;
  /** Null while the typed text is not a whole number from 1 to `maximum`. */
  value: number | null;
  maximum: number;
  onChange(value: number | null): void;
};

export function Stepper({ label, value, maximum, onChange }: StepperProps): ReactNode {
  const [text, setText] = useState(String(value ?? ""));

  function updateText(nextText: string): void {
    const digits = normalizeDigits(nextText).trim();
    const number = Number(digits);
    setText(nextText);
    onChange(/^\d+$/.test(digits) && number >= 1 && number <= maximum ? number : null);
  }

  return (
    <View className="flex-row items-center">
      <IconButton
        label="Decrease"
        icon={Minus}
        variant="control"
        isDisabled={(value ?? 1) <= 1}
        onPress={() => updateText(String((value ?? 1) - 1))}
      />
      <TextInput
        label={label}
        value={text}
        onChangeText={updateText}
        inputMode="numeric"
        selectTextOnFocus
        className="min-h-touch w-16 text-center font-bold"
        style={{ fontSize: FONT_SIZES.title[0] }}
        maxFontSizeMultiplier={1.25}
      />
      <IconButton
        label="Increase"
        icon={Plus}
        variant="control"
        isDisabled={value === maximum}
        onPress={() => updateText(String((value ?? 0) + 1))}
      />
    </View>
  );
}
