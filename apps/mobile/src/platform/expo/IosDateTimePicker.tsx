import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PickerSheet } from "../../components/PickerSheet";
import { useThemeColors } from "../../theme/useThemeColors";
import type { DateTimePickerProps } from "../services";
import { clock } from "./clock";
import { createPickerConverter } from "./createPickerConverter";

export function IosDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, initialValue, onSelect, ...sheetProps } = props;
  const [value, setValue] = useState(initialValue);
  const colors = useThemeColors();
  const converter = createPickerConverter(mode, clock.getTimeZone());

  return (
    <PickerSheet {...sheetProps} onDone={() => onSelect(value)} onClear={() => onSelect(null)}>
      <View className="items-center">
        <NativeDateTimePicker
          mode={mode}
          display={mode === "date" ? "inline" : "spinner"}
          value={converter.toPickerDate(value)}
          timeZoneName={converter.timeZoneName}
          accentColor={colors.accentText}
          onValueChange={(_event, date) => setValue(converter.fromPickerDate(date))}
        />
      </View>
    </PickerSheet>
  );
}
