import { Button } from '../common';

export default function LoadMoreButton({ query, children }) {
  if (!query.hasNextPage) return null;
  return (
    <div className="p-2 text-center">
      <Button
        variant="ghost"
        size="small"
        isLoading={query.isFetchingNextPage}
        onClick={() => query.fetchNextPage()}
      >
        {children}
      </Button>
    </div>
  );
}
