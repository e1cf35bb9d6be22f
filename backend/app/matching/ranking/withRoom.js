// Doubling would leave up to half of the index empty.
const GROWTH = 1.25;

/** The typed array itself if it has `length` entries, or else a longer copy. */
export function withRoom(array, length) {
  if (length <= array.length) return array;
  const longer = new array.constructor(Math.ceil(length * GROWTH));
  longer.set(array);
  return longer;
}
