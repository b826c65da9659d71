import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../../components';
import { PlanCard } from './PlanCard';
import { PurchaseSheet } from './PurchaseSheet';

/** Dates are ISO strings, which sort in date order. */
function isPlanCovered(plan, { active, upcoming }) {
  return [active, upcoming].some(
    (membership) => membership && membership.starts <= plan.ends && plan.starts <= membership.ends,
  );
}

export function PlanList({ plans, status, childId }) {
  const { t } = useTranslation();
  const [chosenCode, setChosenCode] = useState(null);
  const chosenPlan = plans.find((plan) => plan.code === chosenCode && !isPlanCovered(plan, status));
  if (plans.length === 0) return <Notice message={t('money.membership.noPlans')} />;
  return (
    <>
      {plans.map((plan) => (
        <PlanCard
          key={plan.code}
          plan={plan}
          isCovered={isPlanCovered(plan, status)}
          onChoose={setChosenCode}
        />
      ))}
      <Text variant="caption" color="textSecondary" align="center">
        {t(status.active ? 'money.membership.oneAtATime' : 'money.membership.noRenewal')}
      </Text>
      {chosenPlan && (
        <PurchaseSheet plan={chosenPlan} childId={childId} onClose={() => setChosenCode(null)} />
      )}
    </>
  );
}
