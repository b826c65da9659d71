import { useTranslation } from 'react-i18next';
import { Header, HeroHeader, QueryState, Screen, SkeletonCards } from '../../../components';
import { useMembershipStatus, usePlans } from '../../../hooks/membership';
import { BenefitsCard } from './components/BenefitsCard';
import { PlanList } from './components/PlanList';
import { RestoreButton } from './components/RestoreButton';
import { StatusCard } from './components/StatusCard';

/** The user's own plan as a tab, or with the parameter `childId` a child's plan. */
export function MembershipScreen({ route }) {
  const { t } = useTranslation();
  const childId = route.params?.childId;
  const statusQuery = useMembershipStatus(childId);
  const plansQuery = usePlans();
  const title = t('money.membership.title');
  const name = statusQuery.data?.holder_first_name;

  return (
    <Screen
      header={
        childId && <Header title={name ? t('money.membership.childTitle', { name }) : title} />
      }
      hero={!childId && <HeroHeader title={title} subtitle={t('money.membership.subtitle')} />}
      onRefresh={() => Promise.all([statusQuery.refetch(), plansQuery.refetch()])}
    >
      <QueryState query={statusQuery}>
        {(status) => (
          <>
            {status.active || status.upcoming ? (
              <StatusCard status={status} />
            ) : (
              <BenefitsCard status={status} />
            )}
            <QueryState query={plansQuery} skeleton={<SkeletonCards count={2} />}>
              {(plans) => <PlanList plans={plans} status={status} childId={childId} />}
            </QueryState>
            <RestoreButton childId={childId} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
