import { Plus, Trash2 } from 'lucide-react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../common';
import { CheckboxField, TextField } from '../forms';
import { useFieldError } from '../forms/Field';
import { WEEKDAYS, formatWeekday } from './serviceHours';
import { DEFAULT_SHIFT_GROUP } from './vehicleForm';

const MAX_GROUP_COUNT = 7;

function WeekdayField({ name }) {
  const { t } = useTranslation('fleet');
  const { register } = useFormContext();
  const error = useFieldError(name);
  return (
    <div role="group" aria-label={t('hours.days')} className="grow">
      <div className="flex flex-wrap gap-1">
        {WEEKDAYS.map((weekday) => (
          <label
            key={weekday}
            className="relative flex h-10 w-11 items-center justify-center rounded-lg border border-border text-xs font-semibold has-checked:border-primary has-checked:bg-primary has-checked:text-white has-focus-visible:outline-2 has-focus-visible:outline-offset-2 has-focus-visible:outline-primary"
          >
            <input
              type="checkbox"
              value={weekday}
              className="absolute inset-0 cursor-pointer appearance-none outline-none"
              {...register(name)}
            />
            {formatWeekday(weekday)}
          </label>
        ))}
      </div>
      {error && (
        <p role="alert" className="mt-1 text-xs font-medium text-danger-solid">
          {error}
        </p>
      )}
    </div>
  );
}

export default function ServiceHoursFields() {
  const { t } = useTranslation('fleet');
  const { fields, append, remove } = useFieldArray({ name: 'shiftGroups' });
  const isAlwaysOnDuty = useWatch({ name: 'isAlwaysOnDuty' });
  return (
    <section className="flex flex-col gap-3 border-t border-divider pt-4">
      <h3 className="text-base font-semibold">{t('hours.title')}</h3>
      <CheckboxField name="isAlwaysOnDuty" label={t('hours.always')} />
      {!isAlwaysOnDuty && (
        <>
          {fields.map((field, index) => (
            <div key={field.id} className="flex flex-wrap items-start gap-2">
              <WeekdayField name={`shiftGroups.${index}.weekdays`} />
              <TextField
                name={`shiftGroups.${index}.start`}
                type="time"
                label={t('common:filters.from')}
                isLabelHidden
              />
              <span aria-hidden className="leading-10">
                –
              </span>
              <TextField
                name={`shiftGroups.${index}.end`}
                type="time"
                label={t('common:filters.to')}
                isLabelHidden
              />
              <IconButton
                icon={Trash2}
                label={t('hours.remove')}
                className="mt-0.5"
                disabled={fields.length === 1}
                onClick={() => remove(index)}
              />
            </div>
          ))}
          <div className="flex items-center justify-between gap-4">
            <p className="text-xs text-secondary">{t('hours.hint')}</p>
            <Button
              variant="outline"
              size="small"
              icon={Plus}
              disabled={fields.length >= MAX_GROUP_COUNT}
              onClick={() => append({ ...DEFAULT_SHIFT_GROUP, weekdays: [] })}
            >
              {t('hours.add')}
            </Button>
          </div>
        </>
      )}
    </section>
  );
}
