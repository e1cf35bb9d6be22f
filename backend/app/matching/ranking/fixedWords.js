/**
 * Scratch space for a module of the hot loop. The engine compiles in the address and length of such
 * an array, unless it is short and made without a buffer, when it may move with the heap.
 */
export const fixedWords = (length) =>
  new Int32Array(new ArrayBuffer(length * Int32Array.BYTES_PER_ELEMENT));
