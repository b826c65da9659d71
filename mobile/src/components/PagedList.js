import { FlatList } from 'react-native';
import { loadNextPage } from '../hooks/pagination';
import { usePullToRefresh } from '../hooks/pullToRefresh';
import { createStyles } from '../styles/theme';
import { Column } from './Layout';
import { ErrorNotice } from './Notice';
import { QueryState } from './QueryState';
import { SkeletonCards } from './Skeleton';

/** Lists a `usePagedQuery` result with all its states, pull-to-refresh and infinite scrolling. */
export function PagedList({ query, renderItem, empty, header, footer, ...listProps }) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh(query.refetch);
  return (
    <FlatList
      data={query.data}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item, index }) => renderItem(item, index)}
      onEndReached={() => loadNextPage(query)}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      tabIndex={0}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <Column>
          <QueryState query={query}>{() => empty}</QueryState>
        </Column>
      }
      ListFooterComponent={
        <Column gap="md">
          {query.isFetchingNextPage && <SkeletonCards count={1} />}
          {query.isFetchNextPageError && (
            <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />
          )}
          {footer}
        </Column>
      }
      {...listProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
}));
