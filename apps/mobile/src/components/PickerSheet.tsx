import type { ReactNode } from "react";
import { Button } from "./Button";
import { Sheet } from "./overlay/Sheet";

type PickerSheetProps = {
  title: string;
  clearLabel?: string;
  onDone(): void;
  onClear(): void;
  onCancel(): void;
  children: ReactNode;
};

/** The frame for a date or time picker that has no dialog of its own. */
export function PickerSheet({
  title,
  clearLabel,
  onDone,
  onClear,
  onCancel,
  children,
}: PickerSheetProps): ReactNode {
  const footer = (
    <>
      <Button label="Done" onPress={onDone} />
      {clearLabel !== undefined && (
        <Button label={clearLabel} variant="secondary" onPress={onClear} />
      )}
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </>
  );
  return (
    <Sheet header={title} footer={footer} onDismiss={onCancel}>
      {children}
    </Sheet>
  );
}
