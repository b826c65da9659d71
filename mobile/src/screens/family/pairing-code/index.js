import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Header, Screen } from '../../../components';
import { useChild } from '../../../hooks/family';
import { ChildQueryState } from '../components/ChildQueryState';
import { PairingCode } from './components/PairingCode';
import { PairingSteps } from './components/PairingSteps';

export function PairingCodeScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useChild(route.params.childId);
  return (
    <Screen header={<Header title={t('family.phone.connect')} />}>
      <ChildQueryState query={query}>
        {(child) => <Pairing child={child} onDone={() => navigation.goBack()} />}
      </ChildQueryState>
    </Screen>
  );
}

function Pairing({ child, onDone }) {
  const { t } = useTranslation();
  const [initialPairedAt] = useState(child.paired_at);
  if (child.paired_at && child.paired_at !== initialPairedAt) {
    return (
      <EmptyState
        icon="check-circle"
        tone="success"
        title={t('family.pairing.done.title')}
        message={t('family.pairing.done.message', { name: child.name })}
      >
        <Button label={t('common.done')} onPress={onDone} />
      </EmptyState>
    );
  }
  return (
    <>
      <PairingCode child={child} />
      <PairingSteps />
    </>
  );
}
