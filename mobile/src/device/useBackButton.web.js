/** A browser's Back button follows its history instead. */
export function useBackButton() {}
