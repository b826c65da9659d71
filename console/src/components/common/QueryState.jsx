import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/** Renders `children(data)`. Loaded data stays visible when a later reload fails. */
export default function QueryState({ query, skeleton = <Skeleton />, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState message={query.error.message} onRetry={query.refetch} />;
  return skeleton;
}
