import { Compass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, PageHeader } from '../components/common';

export default function NotFoundPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('notFound.title')} />
      <Card>
        <EmptyState icon={Compass} title={t('notFound.message')}>
          <Button to="/">{t('notFound.action')}</Button>
        </EmptyState>
      </Card>
    </>
  );
}
