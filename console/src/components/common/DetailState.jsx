import { SearchX } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import Card from './Card';
import EmptyState from './EmptyState';
import PageHeader from './PageHeader';
import QueryState from './QueryState';

// A malformed id in the URL is `invalid_request`.
const MISSING_CODES = ['not_found', 'invalid_request'];

/** Renders `children(data)`, or a page called `title` while the item is loading or missing. */
export default function DetailState({ query, title, back, children }) {
  const { t } = useTranslation();
  if (query.data) return children(query.data);
  return (
    <>
      <PageHeader back={back} title={title} />
      <Card isFlush>
        {MISSING_CODES.includes(query.error?.code) ? (
          <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')}>
            <Button variant="outline" to={back.to}>
              {back.label}
            </Button>
          </EmptyState>
        ) : (
          <QueryState query={query} />
        )}
      </Card>
    </>
  );
}
