import { type ReactNode, useEffect, useMemo, useState } from "react";
import { FormatterContext, useServices } from "../../components/appContexts";
import { createFormatter } from "../../format/createFormatter";
import { selectToday } from "../../store/clockSlice";
import { useAppSelector } from "../../store/hooks";

export function FormatterProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLocale, appLifecycle } = useServices();
  const today = useAppSelector(selectToday);
  const [{ languageTag, uses24HourClock }, setLocale] = useState(getLocale);
  const formatter = useMemo(
    () => createFormatter({ languageTag, uses24HourClock }, today),
    [languageTag, uses24HourClock, today],
  );

  useEffect(
    () => appLifecycle.subscribeToForeground(() => setLocale(getLocale())),
    [appLifecycle, getLocale],
  );

  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
