/** One page of a list, newest first. Pass `nextCursor` as `?cursor=` to read the next page. */
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
