/**
 * Several paged lists as one, each under a heading row. A list begins only once the one before it
 * is complete, so that a next page always lands at the end.
 */
export function joinSections(listsBySection) {
  const lists = Object.values(listsBySection);
  const unfinished = lists.find(({ hasNextPage }) => hasNextPage);
  const items = [];
  for (const [section, list] of Object.entries(listsBySection)) {
    if (list.items.length > 0) items.push({ id: section, section });
    items.push(...list.items.map((item) => ({ id: `${section}:${item.id}`, section, item })));
    if (list === unfinished) break;
  }
  return {
    items,
    data: lists.every(({ data }) => data) ? items : undefined,
    error: lists.find(({ error }) => error)?.error,
    isError: lists.some(({ isError }) => isError),
    isFetching: lists.some(({ isFetching }) => isFetching),
    hasNextPage: Boolean(unfinished),
    fetchNextPage: unfinished?.fetchNextPage,
    refetch: () => Promise.all(lists.map(({ refetch }) => refetch())),
  };
}
