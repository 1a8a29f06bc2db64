/** A copy of `items` with `moved` at `index`. */
export function moveItem<Item>(items: readonly Item[], moved: Item, index: number): Item[] {
  "worklet";
  const others = items.filter((item) => item !== moved);
  return [...others.slice(0, index), moved, ...others.slice(index)];
}
