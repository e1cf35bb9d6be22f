/** Sets of values by key. Empty sets are dropped, so memory follows what is open. */
export function createGroups() {
  const groups = new Map();
  return {
    has: (key) => groups.has(key),
    of: (key) => [...(groups.get(key) ?? [])],
    add: (key, value) => groups.set(key, (groups.get(key) ?? new Set()).add(value)),
    remove(key, value) {
      const group = groups.get(key);
      if (group?.delete(value) && group.size === 0) groups.delete(key);
    },
  };
}
