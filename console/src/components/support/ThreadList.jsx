import { useTranslation } from 'react-i18next';
import { useThreads } from '../../hooks/useSupport';
import { Card, QueryState, Skeleton } from '../common';
import LoadMoreButton from './LoadMoreButton';
import ThreadRow from './ThreadRow';

function ThreadSection({ status }) {
  const { t } = useTranslation('support');
  const query = useThreads(status);
  return (
    <section aria-label={t(`${status}.title`)}>
      <h2 className="px-4 pt-4 pb-2 text-xs font-semibold tracking-wide text-secondary uppercase">
        {t(`${status}.title`)}
      </h2>
      <QueryState query={query} skeleton={<Skeleton rowCount={3} />}>
        {(threads) =>
          threads.length === 0 ? (
            <p className="px-4 pb-2 text-secondary">{t(`${status}.empty`)}</p>
          ) : (
            <ul className="px-2">
              {threads.map((thread) => (
                <ThreadRow key={thread.user_id} thread={thread} />
              ))}
            </ul>
          )
        }
      </QueryState>
      <LoadMoreButton query={query}>{t('showMore')}</LoadMoreButton>
    </section>
  );
}

export default function ThreadList() {
  return (
    <Card isFlush className="support-pane">
      <div className="h-full overflow-y-auto pb-2">
        <ThreadSection status="unanswered" />
        <ThreadSection status="answered" />
      </div>
    </Card>
  );
}
