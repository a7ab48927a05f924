export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/** A form's values when it opened, when it was submitted, and as the store has them now. */
export type Versions<T> = { initial: T; edited: T; latest: T };

/**
 * Takes the fields that the user changed from `edited` and the others from `latest`, so a save
 * keeps what sync delivered while the form was open. The keys of each of `keyGroups`
 * depend on each other, and therefore come from one version.
 */
export function mergeEdits<T extends object>(
  { initial, edited, latest }: Versions<T>,
  keyGroups: (readonly (keyof T)[])[] = [],
): T {
  const isEdited = (key: keyof T): boolean => !isSameValue(initial[key], edited[key]);
  const merged = { ...edited };
  for (const key of Object.keys(edited) as (keyof T)[]) {
    const relatedKeys = keyGroups.find((group) => group.includes(key)) ?? [key];
    if (!relatedKeys.some(isEdited)) merged[key] = latest[key];
  }
  return merged;
}

/** As `mergeEdits`, for a list in which items are added, changed and removed. */
export function mergeListEdits<T extends { id: string }>({
  initial,
  edited,
  latest,
}: Versions<T[]>): T[] {
  const findItem = (items: T[], id: string): T | undefined => items.find((item) => item.id === id);
  const isEdited = ({ id }: T): boolean =>
    !isSameValue(findItem(initial, id), findItem(edited, id));
  return [...latest.filter((item) => !isEdited(item)), ...edited.filter(isEdited)];
}
