/** Returns `items` without `item` if they include it, and otherwise with it. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
