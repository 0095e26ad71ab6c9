import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { Skeleton } from './Skeleton';

interface QueryContentProps<Data> {
  query: { data?: Data; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders the data of an RTK Query result, or its loading or error state. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  if (query.data === undefined) return <Skeleton />;
  return children(query.data);
}
