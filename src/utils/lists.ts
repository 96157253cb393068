/** The list with the item taken out if it was there, or added if it was not. */
export function toggled<T>(list: readonly T[], item: T): T[] {
  return list.includes(item) ? list.filter(other => other !== item) : [...list, item];
}

/** The list with the matching items moved to the front, each part keeping its order. */
export function leadingWith<T>(list: readonly T[], leads: (item: T) => boolean): T[] {
  return [...list.filter(leads), ...list.filter(item => !leads(item))];
}
