import { useTranslation } from 'react-i18next';
import { Column, Skeleton } from '../../../../components';

export function LocationSkeleton({ rowCount }) {
  const { t } = useTranslation();
  return (
    <Column gap="md" accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={52} />
      ))}
    </Column>
  );
}
