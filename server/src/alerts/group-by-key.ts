export type Group<Item> = [Item, ...Item[]];

/** Splits `items` into groups with equal keys, keeping their order. Node 20 has no `Map.groupBy`. */
export function groupByKey<Item>(items: Item[], getKey: (item: Item) => string): Group<Item>[] {
  const groups = new Map<string, Group<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups.values()];
}
