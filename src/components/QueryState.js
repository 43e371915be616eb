import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/**
 * Renders `children(data)` once the react-query result `query` has data, even if a later refetch
 * failed. Until then it renders the loading, offline or error state.
 */
export default function QueryState({ query, loadingMessage, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={() => query.refetch()} />;
  return <LoadingState message={loadingMessage} />;
}
