import { useEffect, useReducer } from "react";
import { useServices } from "../../components/appContexts";

/** The clock's time in milliseconds. The component renders again every `interval` milliseconds. */
export function useCurrentTime(interval: number): number {
  const { clock } = useServices();
  const [, forceRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(forceRender, interval);
    return () => clearInterval(timer);
  }, [interval]);
  return clock.getTime();
}
