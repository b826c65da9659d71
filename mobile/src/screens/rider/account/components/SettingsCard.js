import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Card, Chip, ErrorNotice, Icon, ListRow, Row, Text } from '../../../../components';
import { useShareDocument } from '../../../../hooks/documents';
import { useUpdateProfile } from '../../../../hooks/profile';
import { LANGUAGES } from '../../../../i18n';

const DATA_EXPORT = {
  path: '/me/export',
  fileName: 'reinette-data.json',
  mimeType: 'application/json',
};

export function SettingsCard({ profile }) {
  const { t } = useTranslation();
  // The language belongs to the profile, because the server writes notifications in it.
  const update = useUpdateProfile();
  const dataExport = useShareDocument();
  const exportData = () => dataExport.mutate(DATA_EXPORT);
  return (
    <Card gap="sm">
      <Row gap="sm" justify="space-between" canWrap>
        <Row>
          <Icon name="language" />
          <Text>{t('account.language')}</Text>
        </Row>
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
      </Row>
      <ErrorNotice error={update.error} />
      <ListRow
        icon="download"
        title={t('account.export')}
        subtitle={t('account.exportHint')}
        disabled={dataExport.isPending}
        onPress={exportData}
      >
        {dataExport.isPending && <ActivityIndicator size="small" />}
      </ListRow>
      <ErrorNotice error={dataExport.error} onRetry={exportData} />
    </Card>
  );
}
