// What stands in for a reply that has not come: a spinner, or the reason with a way to try again.
import type { ReactNode } from 'react';
import { ErrorState, Loading } from './states';

interface LoadingOrErrorProps {
  query: { error: unknown; refetch: () => unknown };
  explain: (error: unknown) => string;
}

export function LoadingOrError({ query, explain }: LoadingOrErrorProps): ReactNode {
  return query.error ? (
    <ErrorState message={explain(query.error)} onRetry={query.refetch} />
  ) : (
    <Loading />
  );
}
