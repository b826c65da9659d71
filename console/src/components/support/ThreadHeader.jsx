import { Check } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { resolveThread } from '../../services/supportApi';
import { Badge, Button, PhoneLink } from '../common';

export default function ThreadHeader({ thread }) {
  const { t } = useTranslation('support');
  const resolution = useAction(resolveThread, { successMessage: t('resolved') });
  return (
    <div className="flex flex-wrap items-center gap-2 border-b border-divider p-4">
      <div className="min-w-0 flex-1 basis-48">
        <div className="flex flex-wrap items-center gap-x-2">
          <h2 className="text-lg font-semibold wrap-anywhere">{thread.name || thread.email}</h2>
          <Badge>{t(`common:roles.${thread.role}`)}</Badge>
        </div>
        <p className="flex flex-wrap gap-x-3 text-secondary">
          <PhoneLink phone={thread.phone} />
          {t(`languages.${thread.language}`)}
        </p>
      </div>
      {thread.unanswered_since && (
        <Button
          variant="secondary"
          size="small"
          icon={Check}
          isLoading={resolution.isPending}
          onClick={() => resolution.run(thread.user_id)}
        >
          {t('resolve')}
        </Button>
      )}
    </div>
  );
}
