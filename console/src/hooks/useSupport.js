import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchRides } from '../services/ridesApi';
import {
  fetchMessages,
  fetchSupportSummary,
  fetchThread,
  fetchThreads,
} from '../services/supportApi';

const CUSTOMER_RIDE_COUNT = 8;

/** `data` is the items of all loaded pages. */
function useGrowingList(queryKey, fetchPage) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export function useThreads(status) {
  return useGrowingList(['support', 'threads', status], (cursor) =>
    fetchThreads({ status, cursor }),
  );
}

export function useThread(userId) {
  return useQuery({ queryKey: ['support', 'thread', userId], queryFn: () => fetchThread(userId) });
}

export function useMessages(userId) {
  return useGrowingList(['support', 'messages', userId], (cursor) =>
    fetchMessages(userId, { cursor }),
  );
}

export function useCustomerRides(userId) {
  const params = { customer_id: userId, limit: CUSTOMER_RIDE_COUNT };
  return useQuery({ queryKey: ['rides', 'support', params], queryFn: () => fetchRides(params) });
}

/** Returns the number of support threads that await an answer, or undefined until it loads. */
export function useUnansweredCount() {
  const { data } = useQuery({
    queryKey: ['support', 'summary'],
    queryFn: fetchSupportSummary,
  });
  return data?.unanswered_count;
}
