import { ChevronLeft, ChevronRight } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import Button from './Button';

export default function Pagination({ pageNumber, hasPrevious, hasNext, showPrevious, showNext }) {
  const { t } = useTranslation();
  if (!hasPrevious && !hasNext) return null;
  return (
    <div
      role="group"
      aria-label={t('pagination.label')}
      className="flex items-center gap-2 border-t border-divider px-4 py-3"
    >
      <span aria-live="polite" className="grow text-secondary">
        {t('pagination.page', { number: pageNumber })}
      </span>
      <Button
        variant="secondary"
        size="small"
        icon={ChevronLeft}
        disabled={!hasPrevious}
        onClick={showPrevious}
      >
        {t('pagination.previous')}
      </Button>
      <Button
        variant="secondary"
        size="small"
        icon={ChevronRight}
        className="flex-row-reverse"
        disabled={!hasNext}
        onClick={showNext}
      >
        {t('pagination.next')}
      </Button>
    </div>
  );
}
