import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../hooks/connectivity';
import { getErrorMessage } from '../services/apiError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { SkeletonCards } from './Skeleton';

/**
 * Renders `children(data)` when `query` has data, cached data included. Otherwise it renders the
 * offline state, the error state with Retry, or `skeleton`.
 */
export function QueryState({ query, skeleton = <SkeletonCards />, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-off"
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (query.isError && !query.isFetching) {
    return (
      <EmptyState
        icon="error-outline"
        tone="danger"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
      >
        <Button label={t('common.retry')} icon="refresh" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return skeleton;
}
