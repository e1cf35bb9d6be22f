// Doubling would leave up to half of the index empty.
const GROWTH = 1.1;

export const roomFor = (length) => Math.floor(length * GROWTH) | 0;

/** The typed array itself if it has `length` entries, or else a longer copy. */
export function withRoom(array, length) {
  if (length <= array.length) return array;
  const longer = new array.constructor(roomFor(length));
  longer.set(array);
  return longer;
}
