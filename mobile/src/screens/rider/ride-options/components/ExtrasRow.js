import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow, Sheet, TextField } from '../../../../components';
import { describeLoad } from '../../../../components/rides/describeLoad';
import { useDraft, useDraftActions } from '../../../../hooks/bookingDraft';
import { CountRow } from './CountRow';

const MAX_NOTE_LENGTH = 300;

export function ExtrasRow() {
  const { t } = useTranslation();
  const { skiCount, bagCount, childSeatCount, note } = useDraft();
  const { updateDraft } = useDraftActions();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const summary = [
    describeLoad({ skiCount, bagCount, childSeatCount }),
    note.trim() && t('booking.extras.hasNote'),
  ].filter(Boolean);

  return (
    <>
      <ListRow
        icon="downhill-skiing"
        title={t('booking.extras.title')}
        subtitle={summary.join(', ')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('booking.extras.title')} onClose={closeSheet}>
        <CountRow field="skiCount" icon="downhill-skiing" label={t('booking.extras.skis')} />
        <CountRow field="bagCount" icon="luggage" label={t('booking.extras.bags')} />
        <CountRow field="childSeatCount" icon="child-care" label={t('booking.extras.childSeats')} />
        <TextField
          multiline
          label={t('booking.extras.note')}
          placeholder={t('booking.extras.notePlaceholder')}
          maxLength={MAX_NOTE_LENGTH}
          value={note}
          onChangeText={(text) => updateDraft({ note: text })}
        />
        <Button label={t('common.done')} onPress={closeSheet} />
      </Sheet>
    </>
  );
}
