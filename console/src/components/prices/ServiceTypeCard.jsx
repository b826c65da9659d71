import { Bus, Moon, Pencil, Plane, TrainFront } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { formatDate, formatPrice } from '../../utils/formatters';
import { Badge, Button, Card, DescriptionList, IconBadge } from '../common';

const ICONS = { private: Bus, night: Moon, airport: Plane, station: TrainFront };

export default function ServiceTypeCard({ serviceType, onEdit }) {
  const { t } = useTranslation('prices');
  const service = t(`common:services.${serviceType.code}`);
  return (
    <Card>
      <div className="flex h-full flex-col gap-4">
        <div className="flex items-center gap-3">
          <IconBadge icon={ICONS[serviceType.code]} />
          <div>
            <h2 className="text-lg font-semibold">{service}</h2>
            {serviceType.has_started ? (
              <Badge tone="success">{t('open')}</Badge>
            ) : (
              <Badge tone="warning">
                {t('opensOn', { date: formatDate(serviceType.start_date) })}
              </Badge>
            )}
          </div>
        </div>
        <p className="grow text-secondary">{t(`descriptions.${serviceType.code}`)}</p>
        <DescriptionList
          items={[
            [t('basePrice'), formatPrice(serviceType.base_price_cents)],
            [t('perKm'), formatPrice(serviceType.per_km_cents)],
          ]}
        />
        <Button
          variant="outline"
          icon={Pencil}
          aria-label={t('edit.title', { service })}
          onClick={onEdit}
        >
          {t('common:actions.edit')}
        </Button>
      </div>
    </Card>
  );
}
