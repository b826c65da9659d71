import { Gift, IdCard } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, EmptyState, PageHeader, QueryState, Tabs } from '../components/common';
import MemberTable from '../components/memberships/MemberTable';
import PlanCard from '../components/memberships/PlanCard';
import PlanDialog from '../components/memberships/PlanDialog';
import { useAction } from '../hooks/useAction';
import { useMembershipOverview } from '../hooks/useMemberships';
import { markGiftSent } from '../services/membershipsApi';

const TABS = [
  { id: 'gifts', icon: Gift, params: { gift_status: 'pending' } },
  { id: 'members', icon: IdCard, params: {} },
];

export default function MembershipsPage() {
  const { t } = useTranslation('memberships');
  const overview = useMembershipOverview();
  const [planToEdit, setPlanToEdit] = useState(null);
  const [giftRecipient, setGiftRecipient] = useState(null);
  const giftSending = useAction(markGiftSent, { successMessage: t('gift.success') });

  const tabs = TABS.map(({ id, icon, params }) => {
    const label = t(`tabs.${id}.label`);
    const count = id === 'gifts' && overview.data?.pending_gift_count;
    const empty = (
      <EmptyState
        icon={icon}
        title={t(`tabs.${id}.emptyTitle`)}
        message={t(`tabs.${id}.emptyMessage`)}
      />
    );
    return {
      id,
      label: count ? `${label} · ${count}` : label,
      content: (
        <MemberTable label={label} params={params} empty={empty} onSendGift={setGiftRecipient} />
      ),
    };
  });

  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')} />
      <QueryState query={overview}>
        {({ plans }) => (
          <div className="grid gap-4 md:grid-cols-2">
            {plans.map((plan) => (
              <PlanCard key={plan.code} plan={plan} onEdit={setPlanToEdit} />
            ))}
          </div>
        )}
      </QueryState>
      <Tabs tabs={tabs} />
      {planToEdit && <PlanDialog plan={planToEdit} onClose={() => setPlanToEdit(null)} />}
      {giftRecipient && (
        <ConfirmDialog
          title={t('gift.confirmTitle')}
          message={t('gift.confirmMessage', { name: giftRecipient.name })}
          confirmLabel={t('gift.markSent')}
          variant="primary"
          onConfirm={() => giftSending.mutateAsync(giftRecipient.id)}
          onClose={() => setGiftRecipient(null)}
        />
      )}
    </>
  );
}
