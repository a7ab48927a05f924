import type { LocalDate } from "@inchstone/domain";
import type { ReactNode } from "react";
import { useFormatter } from "../appContexts";
import type { IconComponent } from "../Icon";
import { ListRow } from "../list/ListRow";
import { useDateTimePicker } from "../overlay/useDateTimePicker";

type DateRowProps = {
  title: string;
  icon: IconComponent;
  date: LocalDate | null;
  /** Where the picker opens while `date` is null. */
  defaultDate: LocalDate;
  /** Makes the date optional, and is shown while it is null. */
  emptyLabel?: string;
  error?: string;
  onChange(date: LocalDate | null): void;
};

export function DateRow({
  title,
  icon,
  date,
  defaultDate,
  emptyLabel,
  error,
  onChange,
}: DateRowProps): ReactNode {
  const { formatRelativeDate } = useFormatter();
  const pickValue = useDateTimePicker();

  async function pickDate(): Promise<void> {
    const picked = await pickValue({
      mode: "date",
      title,
      initialValue: date ?? defaultDate,
      clearLabel: emptyLabel,
    });
    if (picked !== undefined) onChange(picked);
  }

  return (
    <ListRow
      icon={icon}
      title={title}
      value={date ? formatRelativeDate(date, "medium") : emptyLabel}
      error={error}
      onPress={pickDate}
    />
  );
}
