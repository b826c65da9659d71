import { useThread } from '../../hooks/useSupport';
import { Card, QueryState } from '../common';
import CustomerRides from './CustomerRides';
import MessageList from './MessageList';
import ReplyForm from './ReplyForm';
import ThreadHeader from './ThreadHeader';

export default function ThreadView({ userId }) {
  const query = useThread(userId);
  const isCustomer = query.data && query.data.role !== 'driver';
  return (
    <div className="flex flex-col gap-4 xl:flex-row">
      <Card isFlush className="support-pane xl:flex-1">
        <QueryState query={query}>
          {(thread) => (
            <div className="flex h-full flex-col">
              <ThreadHeader thread={thread} />
              <MessageList userId={userId} />
              <ReplyForm userId={userId} />
            </div>
          )}
        </QueryState>
      </Card>
      {isCustomer && <CustomerRides userId={userId} />}
    </div>
  );
}
