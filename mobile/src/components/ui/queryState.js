import { isGone } from '../../store/index.js';
import { ErrorState } from './errorState.js';
import { LoadingState } from './loadingState.js';

/**
 * Calls `children` with a query's data, or shows why there is none. Saved data outlasts a failed
 * refresh, unless the server said that it is no longer the member's to see.
 */
export function QueryState({ query, children }) {
  const { data, error, isFetching, refetch } = query;
  if (isGone(error)) return <ErrorState error={error} />;
  if (data !== undefined) return children(data);
  if (error && !isFetching) return <ErrorState error={error} onRetry={refetch} />;
  return <LoadingState />;
}
