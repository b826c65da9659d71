import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { LANGUAGE_NAMES, selectLanguage } from '../../i18n';

export default function LanguageSelect() {
  const { t, i18n } = useTranslation();
  const queryClient = useQueryClient();

  async function handleChange(event) {
    await selectLanguage(event.target.value);
    // Some responses hold text in the request's language.
    queryClient.invalidateQueries();
  }

  return (
    <select
      aria-label={t('layout.language')}
      value={i18n.language}
      onChange={handleChange}
      className="min-h-6 cursor-pointer field-sizing-content rounded text-xs text-secondary"
    >
      {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
        <option key={language} value={language} lang={language}>
          {name}
        </option>
      ))}
    </select>
  );
}
