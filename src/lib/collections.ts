/** Groups `items` by key, keeping the order of first appearance and the order within each group. */
export function groupBy<Item, Key>(items: Iterable<Item>, getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Compares by code unit, which orders instants, calendar dates and clock times chronologically. */
export function compareStrings(left: string, right: string): number {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Returns `undefined` for no values, so that missing data is never shown as zero. */
export function calculateAverage(values: readonly number[]): number | undefined {
  return values.length === 0 ? undefined : calculateSum(values) / values.length;
}
