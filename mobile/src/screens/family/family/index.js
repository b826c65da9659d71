import { useTranslation } from 'react-i18next';
import { Button, EmptyState, HeroHeader, Notice, QueryState, Screen } from '../../../components';
import { PushPrompt } from '../../../components/PushPrompt';
import { useIsOnline } from '../../../hooks/connectivity';
import { useChildren } from '../../../hooks/family';
import { ChildCard } from '../components/ChildCard';

export function FamilyScreen({ navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const query = useChildren();

  const addButton = (
    <Button
      label={t('family.addChild')}
      icon="person-add"
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('ChildForm')}
    />
  );

  const renderChild = (child) => (
    <ChildCard
      key={child.id}
      child={child}
      onOpen={() => navigation.navigate('ChildDetail', { childId: child.id })}
    >
      {!child.paired_at && !child.last_ride && (
        <Notice
          tone="neutral"
          icon="smartphone"
          title={t('family.phone.connect')}
          message={t('family.phone.benefit')}
          onPress={() => navigation.navigate('PairingCode', { childId: child.id })}
        />
      )}
    </ChildCard>
  );

  return (
    <Screen
      hero={<HeroHeader title={t('family.title')} subtitle={t('family.subtitle')} />}
      onRefresh={query.refetch}
    >
      <QueryState query={query}>
        {(children) =>
          children.length === 0 ? (
            <EmptyState
              icon="family-restroom"
              title={t('family.empty.title')}
              message={t('family.empty.message')}
            >
              {addButton}
            </EmptyState>
          ) : (
            <>
              {children.map(renderChild)}
              <PushPrompt benefit="arrivals" />
              {addButton}
            </>
          )
        }
      </QueryState>
    </Screen>
  );
}
