import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../components';
import { useChild } from '../../../hooks/family';
import { ChildQueryState } from '../components/ChildQueryState';
import { ChildForm } from './components/ChildForm';

export function ChildFormScreen({ route }) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  const query = useChild(childId);
  if (!childId || query.data) return <ChildForm child={query.data} />;
  return (
    <Screen header={<Header title={t('family.form.editTitle')} />}>
      <ChildQueryState query={query} />
    </Screen>
  );
}
