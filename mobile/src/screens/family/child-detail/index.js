import { useTranslation } from 'react-i18next';
import { Header, IconButton, Screen } from '../../../components';
import { useChild } from '../../../hooks/family';
import { ChildCard } from '../components/ChildCard';
import { ChildQueryState } from '../components/ChildQueryState';
import { ChildLinks } from './components/ChildLinks';
import { ChildPermissions } from './components/ChildPermissions';
import { ChildPhone } from './components/ChildPhone';
import { RemoveChild } from './components/RemoveChild';

export function ChildDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const query = useChild(childId);
  const editButton = query.data && (
    <IconButton
      icon="edit"
      label={t('family.form.editTitle')}
      onPress={() => navigation.navigate('ChildForm', { childId })}
    />
  );
  return (
    <Screen
      header={<Header title={query.data?.name ?? t('family.title')} action={editButton} />}
      onRefresh={query.refetch}
    >
      <ChildQueryState query={query}>
        {(child) => (
          <>
            <ChildCard child={child} />
            <ChildLinks child={child} />
            <ChildPermissions child={child} />
            <ChildPhone child={child} />
            <RemoveChild child={child} />
          </>
        )}
      </ChildQueryState>
    </Screen>
  );
}
