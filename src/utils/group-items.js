/** Groups consecutive `items` that have the same `getTitle(item)` into the sections that `QueryList` takes. */
export function groupItems(items, getTitle) {
  const sections = [];

  for (const item of items) {
    const title = getTitle(item);

    if (sections.at(-1)?.title !== title) {
      sections.push({ title, items: [] });
    }

    sections.at(-1).items.push(item);
  }

  return sections;
}
