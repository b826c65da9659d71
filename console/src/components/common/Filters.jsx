// Filter controls. `filters` comes from `useFilters`, and `name` is one of its names.
import { Search } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useDraftValue } from '../../hooks/useDraftValue';
import { useToday } from '../../hooks/useServerTime';
import Button from './Button';

const MAX_SEARCH_LENGTH = 80;
const LABEL_CLASSES = 'flex flex-col gap-1 text-xs font-medium text-secondary';
const CONTROL_CLASSES = 'control h-10 text-sm font-normal text-foreground';

export function FilterBar({ filters, children }) {
  const { t } = useTranslation();
  return (
    <div role="search" className="flex flex-wrap items-end gap-3">
      {children}
      {filters.isActive && (
        <Button variant="ghost" onClick={filters.clear}>
          {t('actions.clearFilters')}
        </Button>
      )}
    </div>
  );
}

export function SearchFilter({ filters, name = 'q', label }) {
  const [draft, setDraft] = useDraftValue(filters.values[name], (value) =>
    filters.update({ [name]: value }),
  );
  return (
    <div className="relative max-w-md grow basis-56">
      <Search aria-hidden className="absolute top-3 left-3 size-4 text-secondary" />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
        className="control h-10 pl-9!"
      />
    </div>
  );
}

/** `options` is a list of `{ value, label }`, to which "All" is added. */
export function SelectFilter({ filters, name, label, options }) {
  const { t } = useTranslation();
  return (
    <label className={LABEL_CLASSES}>
      {label}
      <select
        value={filters.values[name]}
        onChange={(event) => filters.update({ [name]: event.target.value })}
        className={`${CONTROL_CLASSES} max-w-48 min-w-28`}
      >
        <option value="">{t('filters.all')}</option>
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}

function DateFilter({ filters, name, label }) {
  // While its year is being typed, a date input reports years such as 0002.
  const [draft, setDraft] = useDraftValue(filters.values[name], (value) => {
    if (value === '' || /^20\d\d-/.test(value)) filters.update({ [name]: value });
  });
  return (
    <label className={LABEL_CLASSES}>
      {label}
      <input
        type="date"
        min="2000-01-01"
        max="2099-12-31"
        value={draft}
        onChange={(event) => setDraft(event.target.value)}
        className={CONTROL_CLASSES}
      />
    </label>
  );
}

/** Edits the filters `from_date` and `to_date`. */
export function DateRangeFilter({ filters }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <div className="flex flex-wrap items-end gap-3">
      <DateFilter filters={filters} name="from_date" label={t('filters.from')} />
      <DateFilter filters={filters} name="to_date" label={t('filters.to')} />
      <Button
        variant="secondary"
        onClick={() => filters.update({ from_date: today, to_date: today })}
      >
        {t('filters.today')}
      </Button>
    </div>
  );
}
