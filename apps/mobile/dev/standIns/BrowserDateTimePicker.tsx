import { type ReactNode, useState } from "react";
import type { DateTimePickerProps } from "../../src/platform/services";

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, initialValue, clearLabel, onSelect, onCancel } = props;
  const [value, setValue] = useState(initialValue);
  return (
    <dialog ref={(dialog) => dialog?.showModal()} onCancel={onCancel}>
      <input
        type={mode}
        aria-label={title}
        value={value}
        onChange={(event) => setValue(event.target.value)}
      />
      {clearLabel && (
        <button type="button" onClick={() => onSelect(null)}>
          {clearLabel}
        </button>
      )}
      <button type="button" onClick={() => onSelect(value || initialValue)}>
        Done
      </button>
    </dialog>
  );
}
