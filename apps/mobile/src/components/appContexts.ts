import { createContext } from "react";
import type { Formatter } from "../format/createFormatter";
import type { Services } from "../platform/services";
import { useRequiredContext } from "./useRequiredContext";

export const ServicesContext = createContext<Services | null>(null);
export const FormatterContext = createContext<Formatter | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, "FormatterContext");
}
