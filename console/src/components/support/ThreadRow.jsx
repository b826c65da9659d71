import { useTranslation } from 'react-i18next';
import { NavLink } from 'react-router-dom';
import MessageTime from './MessageTime';

export default function ThreadRow({ thread }) {
  const { t } = useTranslation('support');
  const isUnanswered = Boolean(thread.unanswered_since);
  const body = thread.last_message_body;
  return (
    <li>
      <NavLink
        to={`/support/${thread.user_id}`}
        className="block rounded-lg px-2 py-2.5 -outline-offset-2 hover:bg-page aria-[current=page]:bg-primary-tint"
      >
        <div className="flex items-center gap-2">
          {isUnanswered && <span className="size-2 shrink-0 rounded-full bg-danger-solid" />}
          <span className="grow truncate font-semibold">{thread.name || thread.email}</span>
          <span className="text-xs text-secondary">
            <MessageTime value={thread.unanswered_since ?? thread.last_message_at} />
          </span>
        </div>
        <p className={`mt-0.5 line-clamp-2 wrap-anywhere ${isUnanswered ? '' : 'text-secondary'}`}>
          {thread.last_message_from_role === 'operator' ? t('teamPreview', { body }) : body}
        </p>
      </NavLink>
    </li>
  );
}
