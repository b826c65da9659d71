import { useTranslation } from 'react-i18next';
import { Card, Chip, ErrorNotice, ListRow, Row } from '../../../../components';
import { useUpdateProfile } from '../../../../hooks/profile';
import { LANGUAGES } from '../../../../i18n';

export function SettingsCard({ profile }) {
  const { t } = useTranslation();
  // The language belongs to the profile, because the server writes notifications in it.
  const update = useUpdateProfile();
  return (
    <Card gap="xs">
      <ListRow icon="language" title={t('account.language')}>
        <Row gap="xs" role="radiogroup" aria-label={t('account.language')}>
          {LANGUAGES.map((language) => (
            <Chip
              key={language}
              label={t(`account.languages.${language}`)}
              isSelected={language === profile.language}
              onPress={() => update.mutate({ language })}
            />
          ))}
        </Row>
      </ListRow>
      <ErrorNotice error={update.error} />
    </Card>
  );
}
