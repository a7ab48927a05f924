import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useEffect, useEffectEvent } from "react";
import type { DateTimePickerProps } from "../services";
import { clock } from "./clock";
import { createPickerConverter } from "./createPickerConverter";
import { getLocale } from "./getLocale";

/** Opens the system dialog, which has no title, and renders nothing itself. */
export function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, initialValue, clearLabel } = props;
  const onSelect = useEffectEvent(props.onSelect);
  const onCancel = useEffectEvent(props.onCancel);

  useEffect(() => {
    const converter = createPickerConverter(mode, clock.getTimeZone());
    let isMounted = true;

    function reportCancellation(): void {
      // The `dismiss` call below also triggers `onDismiss`.
      if (isMounted) onCancel();
    }

    DateTimePickerAndroid.open({
      mode,
      value: converter.toPickerDate(initialValue),
      timeZoneName: converter.timeZoneName,
      is24Hour: getLocale().uses24HourClock,
      neutralButton: { label: clearLabel },
      onValueChange: (_event, date) => onSelect(converter.fromPickerDate(date)),
      onNeutralButtonPress: () => onSelect(null),
      onDismiss: reportCancellation,
      onError: reportCancellation,
    });
    return () => {
      isMounted = false;
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialValue, clearLabel]);

  return null;
}
