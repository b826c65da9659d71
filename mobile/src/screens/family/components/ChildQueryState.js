import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState } from '../../../components';

/** `QueryState` for `useChild`, with the state of a child who has been removed. */
export function ChildQueryState({ query, children }) {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {(child) =>
        child ? (
          children(child)
        ) : (
          <EmptyState icon="person-off" tone="neutral" title={t('family.notFound')} />
        )
      }
    </QueryState>
  );
}
