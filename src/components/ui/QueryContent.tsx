import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface QueryContentProps<Data> {
  query: { data: Data | undefined; error: Error | null; refetch: () => unknown };
  skeleton: ReactNode;
  /** Shows a failure as a notice, for one section of a screen. */
  isCompact?: boolean;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data whenever it has any, even after a failure; otherwise its error or skeleton. */
export function QueryContent<Data>({
  query,
  skeleton,
  isCompact,
  children,
}: QueryContentProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.error !== null) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} isCompact={isCompact} />;
  }
  return skeleton;
}
