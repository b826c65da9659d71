import { addDays } from 'date-fns';
import { Plus, Trash2 } from 'lucide-react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerTime } from '../../hooks/useServerTime';
import { toDateTimeInput } from '../../utils/localTime';
import { Button, IconButton } from '../common';
import { TextField } from '../forms';

export default function TimeOffFields() {
  const { t } = useTranslation('fleet');
  const { fields, append, remove } = useFieldArray({ name: 'time_off' });
  const now = useServerTime();

  // A breakdown is the urgent case, so a new period starts now.
  function addPeriod() {
    append({
      starts_at: toDateTimeInput(now),
      ends_at: toDateTimeInput(addDays(now, 1)),
      reason: '',
    });
  }

  return (
    <section className="flex flex-col gap-3 border-t border-divider pt-4">
      <h3 className="text-base font-semibold">{t('timeOff.title')}</h3>
      {fields.map((field, index) => (
        <div key={field.id} className="flex flex-wrap items-start gap-2">
          <TextField
            name={`time_off.${index}.starts_at`}
            type="datetime-local"
            label={t('common:filters.from')}
          />
          <TextField
            name={`time_off.${index}.ends_at`}
            type="datetime-local"
            label={t('common:filters.to')}
          />
          <TextField
            name={`time_off.${index}.reason`}
            label={t('common:fields.reason')}
            className="grow"
          />
          <IconButton
            icon={Trash2}
            label={t('timeOff.remove')}
            className="mt-6.5"
            onClick={() => remove(index)}
          />
        </div>
      ))}
      <div className="flex items-center justify-between gap-4">
        <p className="text-xs text-secondary">{t('timeOff.hint')}</p>
        <Button variant="outline" size="small" icon={Plus} onClick={addPeriod}>
          {t('timeOff.add')}
        </Button>
      </div>
    </section>
  );
}
