import { useTranslation } from 'react-i18next';

export default function Skeleton({ rowCount = 6, className = 'p-4' }) {
  const { t } = useTranslation();
  return (
    <div role="progressbar" aria-label={t('loading')} className={`space-y-3 ${className}`}>
      {Array.from({ length: rowCount }, (_, index) => (
        <div key={index} className="h-9 rounded-lg bg-track motion-safe:animate-pulse" />
      ))}
    </div>
  );
}
