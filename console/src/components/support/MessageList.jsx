import { ReceiptText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router-dom';
import { useMessages } from '../../hooks/useSupport';
import { EmptyState, QueryState } from '../common';
import LoadMoreButton from './LoadMoreButton';
import MessageTime from './MessageTime';

function Message({ message }) {
  const { t } = useTranslation('support');
  const isReply = message.from_role === 'operator';
  return (
    <li className={`flex flex-col gap-1 ${isReply ? 'items-end' : 'items-start'}`}>
      <div
        className={`max-w-[85%] rounded-2xl px-3.5 py-2.5 ${isReply ? 'rounded-br-sm bg-primary text-white' : 'rounded-bl-sm bg-card shadow-card'}`}
      >
        {message.ride_id && (
          <Link to={`/rides/${message.ride_id}`} className="link mb-1 flex items-center gap-1">
            <ReceiptText aria-hidden className="size-4" />
            {t('aboutRide', { reference: message.ride_reference })}
          </Link>
        )}
        <p className="wrap-anywhere whitespace-pre-wrap">{message.body}</p>
      </div>
      <p className="text-xs text-secondary">
        {message.author_first_name} · <MessageTime value={message.sent_at} />
      </p>
    </li>
  );
}

export default function MessageList({ userId }) {
  const { t } = useTranslation('support');
  const query = useMessages(userId);
  return (
    // `flex-col-reverse` keeps the scroll position at the latest message.
    <div
      role="log"
      aria-label={t('conversation')}
      tabIndex={0}
      className="flex min-h-0 grow flex-col-reverse overflow-y-auto bg-page -outline-offset-2"
    >
      <QueryState query={query}>
        {(messages) =>
          messages.length === 0 ? (
            <EmptyState title={t('noMessages.title')} message={t('noMessages.message')} />
          ) : (
            <ol className="space-y-3 p-4">
              {messages.toReversed().map((message) => (
                <Message key={message.id} message={message} />
              ))}
            </ol>
          )
        }
      </QueryState>
      <LoadMoreButton query={query}>{t('showEarlier')}</LoadMoreButton>
    </div>
  );
}
