import { LoadingState, QueryState, Screen } from '../ui/index.js';

/** Stands in for a screen whose footer needs the data too: it shows loading, or why that failed. */
export function UnloadedScreen({ query, ...screenProps }) {
  return (
    <Screen {...screenProps}>
      <QueryState query={query}>{() => <LoadingState />}</QueryState>
    </Screen>
  );
}
