import { MessageSquareText } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useParams } from 'react-router-dom';
import { Card, EmptyState, PageHeader } from '../components/common';
import ThreadList from '../components/support/ThreadList';
import ThreadView from '../components/support/ThreadView';
import { useUnansweredCount } from '../hooks/useSupport';

export default function SupportPage() {
  const { t } = useTranslation('support');
  const { userId } = useParams();
  const unansweredCount = useUnansweredCount();

  return (
    <>
      <PageHeader
        title={t('title')}
        subtitle={unansweredCount ? t('waiting', { count: unansweredCount }) : t('subtitle')}
      />
      <div className="grid items-start gap-4 md:grid-cols-[18rem_minmax(0,1fr)]">
        <ThreadList />
        {userId ? (
          <ThreadView key={userId} userId={userId} />
        ) : (
          <Card className="support-pane">
            <EmptyState
              icon={MessageSquareText}
              title={t('noSelection.title')}
              message={t('noSelection.message')}
            />
          </Card>
        )}
      </div>
    </>
  );
}
