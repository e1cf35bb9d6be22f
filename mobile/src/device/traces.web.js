/** A page cannot empty the browser's cache or its downloads. */
export async function eraseTraces() {}
