/** On a phone the input grows by itself, and Return starts a new line. */
export const inputTraits = () => ({});
