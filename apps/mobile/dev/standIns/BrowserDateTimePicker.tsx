import { type ReactNode, useRef } from "react";
import { PickerSheet } from "../../src/components/PickerSheet";
import type { DateTimePickerProps } from "../../src/platform/services";

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, initialValue, onSelect, ...sheetProps } = props;
  const inputRef = useRef<HTMLInputElement>(null);

  function selectValidValue(): void {
    if (inputRef.current?.reportValidity()) onSelect(inputRef.current.value);
  }

  return (
    <PickerSheet {...sheetProps} onDone={selectValidValue} onClear={() => onSelect(null)}>
      <input
        ref={inputRef}
        type={mode}
        aria-label={sheetProps.title}
        defaultValue={initialValue}
        required
        // A date input otherwise accepts a six-digit year, which is not a `LocalDate`.
        max={mode === "date" ? "9999-12-31" : undefined}
        className="mt-2 min-h-field w-full rounded-field border-2 border-control bg-control px-3 font-medium text-heading text-text outline-none focus-within:border-accent"
        style={{ colorScheme: "light dark" }}
      />
    </PickerSheet>
  );
}
