import { CircleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ message, onRetry }) {
  const { t } = useTranslation();
  return (
    <div role="alert" className="h-full">
      <EmptyState icon={CircleAlert} tone="danger" title={t('errors.title')} message={message}>
        <Button variant="outline" onClick={() => onRetry()}>
          {t('actions.retry')}
        </Button>
      </EmptyState>
    </div>
  );
}
