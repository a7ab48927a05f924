import { isValidDate } from "@inchstone/domain";
import type { DateTimePickerProps } from "../../platform/services";
import { useServices } from "../appContexts";
import { useToast } from "../toast/ToastProvider";
import { useOverlay } from "./OverlayProvider";

type PickerRequest = Omit<DateTimePickerProps, "onSelect" | "onCancel">;

/**
 * The returned function resolves with the picked value, null if the user cleared it, or undefined
 * if they cancelled. It refuses a date outside the supported years, so forms never receive one.
 */
export function useDateTimePicker(): (
  request: PickerRequest,
) => Promise<string | null | undefined> {
  const { DateTimePicker } = useServices();
  const openOverlay = useOverlay();
  const { showToast } = useToast();
  return async (request) => {
    const value = await openOverlay<string | null>((close) => (
      <DateTimePicker {...request} onSelect={close} onCancel={() => close()} />
    ));
    if (request.mode === "time" || typeof value !== "string" || isValidDate(value)) return value;
    showToast({ message: "Choose a date from 2000 to 2100" });
    return undefined;
  };
}
