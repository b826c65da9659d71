import { Ban, Split } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getRideReceiptUrl } from '../../services/ridesApi';
import { formatDay, formatTime } from '../../utils/formatters';
import { Button, DownloadButton, PageHeader, RideStateBadge } from '../common';
import CancelRideDialog from './CancelRideDialog';
import CompleteRideButton from './CompleteRideButton';

const ASSIGNABLE_STATES = ['confirmed', 'assigned', 'en_route'];

export default function RideHeader({ ride, back }) {
  const { t } = useTranslation('rides');
  const [isCancelling, setIsCancelling] = useState(false);
  return (
    <PageHeader
      back={back}
      title={t('detailTitle', { reference: ride.reference })}
      badge={<RideStateBadge state={ride.state} />}
      subtitle={`${formatDay(ride.scheduled_at)} · ${formatTime(ride.scheduled_at)}`}
    >
      {ride.has_receipt && (
        <DownloadButton
          url={getRideReceiptUrl(ride.id)}
          fileName={`reinette-${ride.reference}.pdf`}
        >
          {t('receipt')}
        </DownloadButton>
      )}
      {!ride.ended_at && (
        <Button variant="dangerOutline" icon={Ban} onClick={() => setIsCancelling(true)}>
          {t('cancel.submit')}
        </Button>
      )}
      {ride.state === 'picked_up' && <CompleteRideButton ride={ride} />}
      {ASSIGNABLE_STATES.includes(ride.state) && (
        <Button icon={Split} to={`/dispatch?trip=${ride.trip_id}`}>
          {ride.state === 'confirmed' ? t('assign') : t('reassign')}
        </Button>
      )}
      {isCancelling && <CancelRideDialog ride={ride} onClose={() => setIsCancelling(false)} />}
    </PageHeader>
  );
}
