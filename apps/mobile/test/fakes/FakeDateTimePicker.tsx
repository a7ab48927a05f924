import { useState } from "react";
import { TextInput } from "react-native";
import { PickerSheet } from "../../src/components/PickerSheet";
import type { DateTimePickerProps } from "../../src/platform/services";

/** A picker whose value a test types. */
export function FakeDateTimePicker({
  title,
  initialValue,
  clearLabel,
  onSelect,
  onCancel,
}: DateTimePickerProps) {
  const [value, setValue] = useState(initialValue);
  return (
    <PickerSheet
      {...{ title, clearLabel, onCancel }}
      onDone={() => onSelect(value)}
      onClear={() => onSelect(null)}
    >
      <TextInput aria-label="Picker value" value={value} onChangeText={setValue} />
    </PickerSheet>
  );
}
