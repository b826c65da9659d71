import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../utils/formatters';
import { Card } from '../common';

export default function ServiceBreakdown({ counts }) {
  const { t } = useTranslation('dashboard');
  const totalCount = Object.values(counts).reduce((total, count) => total + count, 0);
  return (
    <Card title={t('byService')}>
      <ul className="flex h-full flex-col justify-around gap-3">
        {Object.entries(counts).map(([service, count]) => (
          <li key={service}>
            <div className="mb-1.5 flex justify-between">
              <span>{t(`common:services.${service}`)}</span>
              <span className="font-semibold">{formatNumber(count)}</span>
            </div>
            <div className="h-2 rounded-full bg-track">
              <div
                className="h-full rounded-full bg-primary"
                style={{ width: `${(100 * count) / (totalCount || 1)}%` }}
              />
            </div>
          </li>
        ))}
      </ul>
    </Card>
  );
}
