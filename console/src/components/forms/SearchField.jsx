import { Combobox, ComboboxInput, ComboboxOption, ComboboxOptions } from '@headlessui/react';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDraftValue } from '../../hooks/useDraftValue';
import Field, { useFieldError } from './Field';

const MIN_TEXT_LENGTH = 2;
const MAX_TEXT_LENGTH = 80;

/**
 * A field whose value is one result of `search(text)`, or null. `describe(result)` returns its
 * `{ title, subtitle }`.
 */
export default function SearchField({
  name,
  label,
  hint,
  className,
  queryKey,
  search,
  describe,
  ...inputProps
}) {
  const { t } = useTranslation();
  const {
    field: { ref: inputRef, value, onChange },
  } = useController({ name });
  const error = useFieldError(name);
  const [text, setText] = useState('');
  const [draft, setDraft] = useDraftValue(text, setText);
  const query = useQuery({
    queryKey: [...queryKey, text],
    queryFn: () => search(text),
    enabled: text.length >= MIN_TEXT_LENGTH,
  });
  // The results of earlier text are hidden, so that Enter cannot select one of them.
  const results = draft === text ? query.data : undefined;

  function getStatusText() {
    if (draft.length < MIN_TEXT_LENGTH) return t('search.prompt');
    if (query.isError) return query.error.message;
    return results ? t('filters.noMatchTitle') : t('loading');
  }

  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <Combobox
        value={value}
        onChange={onChange}
        onClose={() => setDraft('')}
        invalid={Boolean(error)}
      >
        <ComboboxInput
          ref={inputRef}
          autoComplete="off"
          maxLength={MAX_TEXT_LENGTH}
          aria-invalid={Boolean(error)}
          displayValue={(result) => (result ? describe(result).title : '')}
          onChange={(event) => setDraft(event.target.value.trim())}
          className="control text-ellipsis"
          {...inputProps}
        />
        <ComboboxOptions
          anchor="bottom start"
          modal={false}
          className="z-50 w-(--input-width) rounded-xl border border-divider bg-card p-1 shadow-overlay [--anchor-gap:4px] [--anchor-max-height:20rem]"
        >
          {results?.map((result, index) => (
            <ComboboxOption
              key={index}
              value={result}
              className="cursor-pointer rounded-lg px-3 py-2 data-focus:bg-primary-tint"
            >
              <p className="truncate font-medium">{describe(result).title}</p>
              <p className="truncate text-xs text-secondary">{describe(result).subtitle}</p>
            </ComboboxOption>
          ))}
          {!results?.length && (
            <ComboboxOption value={null} disabled className="px-3 py-2 text-secondary">
              {getStatusText()}
            </ComboboxOption>
          )}
        </ComboboxOptions>
      </Combobox>
    </Field>
  );
}
