import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * Loads one `{ items, next_cursor }` page with `fetchPage({ ...params, cursor })`, and returns the
 * query with a `pagination` for `DataTable`. A change of `params` returns to the first page.
 */
export function usePaginatedQuery({ queryKey, fetchPage, params = {}, ...options }) {
  const listKey = JSON.stringify([queryKey, params]);
  const [position, setPosition] = useState({ listKey, cursors: [] });
  const cursors = position.listKey === listKey ? position.cursors : [];
  const pageParams = { ...params, cursor: cursors.at(-1) };

  const query = useQuery({
    queryKey: [...queryKey, pageParams],
    queryFn: () => fetchPage(pageParams),
    placeholderData: keepPreviousData,
    ...options,
  });

  const nextCursor = query.data?.next_cursor;
  const pagination = {
    pageNumber: cursors.length + 1,
    hasPrevious: cursors.length > 0,
    hasNext: Boolean(nextCursor),
    showPrevious: () => setPosition({ listKey, cursors: cursors.slice(0, -1) }),
    showNext: () => {
      if (!query.isPlaceholderData) setPosition({ listKey, cursors: [...cursors, nextCursor] });
    },
  };
  return { ...query, pagination };
}
