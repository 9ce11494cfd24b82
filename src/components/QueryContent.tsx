import type { ReactNode } from 'react';
import { LoadingIndicator } from './LoadingIndicator';
import { RetryCard } from './RetryCard';

export interface QueryContentProps<Data> {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. A failed read never looks empty. */
export function QueryContent<Data>({ query, children }: QueryContentProps<Data>): ReactNode {
  if (query.isError) {
    return (
      <RetryCard
        title="Couldn't read your data"
        message="Nothing has been changed or erased."
        onRetry={() => query.refetch()}
      />
    );
  }
  return query.data === undefined ? <LoadingIndicator /> : children(query.data);
}
