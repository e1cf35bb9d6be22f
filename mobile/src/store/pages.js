/** Helpers for the `{ pages }` of a paged list, and for drafts of it. */

/** Every item once, in order. */
export function itemsOf(list) {
  const items = new Map();
  for (const page of list.pages) {
    for (const item of page.items) {
      const key = item.id ?? item;
      if (!items.has(key)) items.set(key, item);
    }
  }
  return [...items.values()];
}

export function findItem(list, matches) {
  for (const page of list.pages) {
    const item = page.items.find(matches);
    if (item) return item;
  }
  return undefined;
}

export function removeItems(list, matches) {
  for (const page of list.pages) {
    if (page.items.some(matches)) page.items = page.items.filter((item) => !matches(item));
  }
}

/** Puts an item at the head of the list, in place of any with its id. */
export function putFirst(list, item) {
  removeItems(list, ({ id }) => id === item.id);
  list.pages[0].items.unshift(item);
}
