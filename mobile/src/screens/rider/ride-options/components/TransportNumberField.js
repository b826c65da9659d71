import { useTranslation } from 'react-i18next';
import { Card, TextField } from '../../../../components';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';
import { hasTransportNumber } from '../../../../services/bookingRequests';

const MAX_TRANSPORT_NUMBER_LENGTH = 20;

/** The flight or train number. Renders nothing for a `service` that has neither. */
export function TransportNumberField({ service }) {
  const { t } = useTranslation();
  const { transportNumber } = useDraft();
  const { updateDraft } = useDraftActions();
  if (!hasTransportNumber(service)) return null;
  return (
    <Card>
      <TextField
        label={t(`booking.extras.transportNumber.${service}`)}
        hint={t('booking.extras.transportNumberHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_TRANSPORT_NUMBER_LENGTH}
        value={transportNumber}
        onChangeText={(text) => updateDraft({ transportNumber: text })}
      />
    </Card>
  );
}
