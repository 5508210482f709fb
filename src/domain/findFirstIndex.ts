/** Binary search. `isMatch` must be false up to some index and true from it on; `items.length` means never. */
export function findFirstIndex<TItem>(items: TItem[], isMatch: (item: TItem) => boolean): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(items[middle] as TItem)) high = middle;
    else low = middle + 1;
  }
  return low;
}
