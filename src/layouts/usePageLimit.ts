import { useState } from 'react';

export interface PageLimit {
  /** The number of records or days to read. */
  limit: number;
  loadNextPage(): void;
}

/** Pass `loadNextPage` as `onEndReached` only while the last read returned a full page. */
export function usePageLimit(pageSize: number): PageLimit {
  const [limit, setLimit] = useState(pageSize);
  return { limit, loadNextPage: () => setLimit(limit + pageSize) };
}
