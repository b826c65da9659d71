import { Send } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { useReplyDraft } from '../../hooks/useReplyDraft';
import { sendReply } from '../../services/supportApi';
import { Button, Notice } from '../common';

const MAX_MESSAGE_LENGTH = 2000;

export default function ReplyForm({ userId }) {
  const { t } = useTranslation('support');
  const { draft, setBody, clearDraft } = useReplyDraft(userId);
  const reply = useAction(() => sendReply(userId, draft).then(clearDraft));
  const canSend = draft.body.trim() !== '' && !reply.isPending;

  function handleSubmit(event) {
    event.preventDefault();
    if (canSend) reply.mutate();
  }

  function handleKeyDown(event) {
    if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) handleSubmit(event);
  }

  return (
    <form onSubmit={handleSubmit} className="space-y-2 border-t border-divider p-4">
      {reply.isError && <Notice tone="danger">{reply.error.message}</Notice>}
      <textarea
        aria-label={t('reply.label')}
        placeholder={t('reply.placeholder')}
        rows={3}
        maxLength={MAX_MESSAGE_LENGTH}
        readOnly={reply.isPending}
        value={draft.body}
        onChange={(event) => setBody(event.target.value)}
        onKeyDown={handleKeyDown}
        className="control block resize-none"
      />
      <div className="flex items-center justify-between gap-3">
        <p className="text-xs text-secondary">{t('reply.hint')}</p>
        <Button type="submit" icon={Send} isLoading={reply.isPending} disabled={!canSend}>
          {reply.isError ? t('common:actions.retry') : t('reply.send')}
        </Button>
      </div>
    </form>
  );
}
