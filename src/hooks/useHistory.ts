import { useInfiniteQuery } from '@tanstack/react-query';
import { useSaved, useStores } from './useStores';

/** Every attempt, newest first, read from storage a page at a time. */
export function useHistory() {
  const { history } = useStores();
  const { attempts, pageCount } = useSaved((saved) => saved.ledger);
  const older = useInfiniteQuery({
    queryKey: ['history', pageCount],
    queryFn: ({ pageParam }) => history.readPage(pageParam),
    enabled: pageCount > 0,
    gcTime: 0,
    initialPageParam: pageCount - 1,
    getNextPageParam: (_page, _pages, page) => (page > 0 ? page - 1 : null),
  });

  return {
    attempts: [...attempts, ...(older.data?.pages.flat() ?? [])],
    error: older.error,
    loadMore() {
      if (older.hasNextPage) void older.fetchNextPage({ cancelRefetch: false });
    },
  };
}
