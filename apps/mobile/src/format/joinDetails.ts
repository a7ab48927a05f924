/** Joins the parts that are present with " · ". */
export function joinDetails(...parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}
