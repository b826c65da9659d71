import { FlatList } from 'react-native';
import { Column, ErrorNotice, SkeletonCards } from '../../../../components';
import { DayLabel } from '../../../../components/DayLabel';
import { loadNextPage } from '../../../../hooks/pagination';
import { createStyles } from '../../../../styles/theme';
import { MessageBubble } from './MessageBubble';

/** Inverted: index 0 and the list header are at the bottom, next to the composer. */
export function MessageList({ thread }) {
  const styles = useStyles();
  const { query, messages } = thread;

  const renderMessage = ({ item: message, index }) => (
    <Column>
      {message.sent_at && (
        <DayLabel instant={message.sent_at} previousInstant={messages[index + 1]?.sent_at} />
      )}
      <MessageBubble
        message={message}
        onRetry={() => thread.retryMessage(message)}
        onDiscard={() => thread.discardMessage(message)}
      />
    </Column>
  );

  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={(message) => message.idempotency_key}
      renderItem={renderMessage}
      onEndReached={() => loadNextPage(query)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
      ListHeaderComponent={
        thread.error ? (
          <ErrorNotice error={thread.error} />
        ) : (
          query.error && <ErrorNotice error={query.error} onRetry={query.refetch} />
        )
      }
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonCards count={1} /> : null}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.md, padding: spacing.lg },
}));
