import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { useMemberList } from '../../hooks/useMemberships';
import { formatDate } from '../../utils/formatters';
import { Badge, Button, DataTable, PhoneLink } from '../common';

function GiftCell({ member, onSendGift }) {
  const { t } = useTranslation('memberships');
  if (member.gift_status === 'sent') return <Badge tone="success">{t('gift.sent')}</Badge>;
  return (
    member.gift_status === 'pending' && (
      <Button variant="outline" size="small" onClick={() => onSendGift(member)}>
        {t('gift.markSent')}
      </Button>
    )
  );
}

export default function MemberTable({ label, params, empty, onSendGift }) {
  const { t } = useTranslation('memberships');
  const members = useMemberList(params);
  const columns = [
    {
      title: t('fields.member'),
      render: (member) => (
        <>
          <Link to={`/customers/${member.user_id}`} className="link">
            {member.name || t('payments:unnamedCustomer')}
          </Link>
          <span className="block text-xs text-secondary">{member.email}</span>
        </>
      ),
    },
    { title: t('common:fields.phone'), render: (member) => <PhoneLink phone={member.phone} /> },
    { title: t('fields.plan'), render: (member) => t(`plans.${member.plan}`) },
    {
      title: t('fields.validity'),
      className: 'whitespace-nowrap',
      render: (member) =>
        member.revoked_at ? (
          <Badge tone="neutral">{t('payments:states.refunded')}</Badge>
        ) : (
          `${formatDate(member.starts)} – ${formatDate(member.ends)}`
        ),
    },
    {
      title: t('gift.column'),
      align: 'right',
      render: (member) => <GiftCell member={member} onSendGift={onSendGift} />,
    },
  ];
  return <DataTable label={label} query={members} columns={columns} empty={empty} />;
}
