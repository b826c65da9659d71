import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = ({ pages }) => pages.flatMap((page) => page.items);

/** Loads a paginated list through `fetchPage(cursor)`. `data` holds the items of all pages. */
export function usePagedQuery({ fetchPage, ...options }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) => fetchPage(pageParam ?? undefined),
    initialPageParam: null,
    getNextPageParam: (page) => page.next_cursor,
    select: selectItems,
    ...options,
  });
}

/** For `onEndReached`. After an error it waits for Retry, which prevents a request loop. */
export function loadNextPage(query) {
  if (query.hasNextPage && !query.isFetching && !query.isError) query.fetchNextPage();
}
