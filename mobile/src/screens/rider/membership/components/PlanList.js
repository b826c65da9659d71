import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Text } from '../../../../components';
import { createStyles } from '../../../../styles/theme';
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
  const styles = useStyles();
  const [chosenCode, setChosenCode] = useState(null);
  const chosenPlan = plans.find((plan) => plan.code === chosenCode && !isPlanCovered(plan, status));
  if (plans.length === 0) return <Notice message={t('money.membership.noPlans')} />;
  return (
    <>
      <Column style={styles.heading}>
        <Text variant="h4" role="heading">
          {t('money.membership.plansTitle')}
        </Text>
        <Text variant="small" color="textSecondary">
          {t(status.active ? 'money.membership.oneAtATime' : 'money.membership.noRenewal')}
        </Text>
      </Column>
      {plans.map((plan) => (
        <PlanCard
          key={plan.code}
          plan={plan}
          isCovered={isPlanCovered(plan, status)}
          onChoose={setChosenCode}
        />
      ))}
      {chosenPlan && (
        <PurchaseSheet plan={chosenPlan} childId={childId} onClose={() => setChosenCode(null)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({ heading: { marginTop: spacing.sm } }));
