import type { ReactNode } from 'react';
import { getUserMessage } from '../domain/errors';
import type { ServiceQuery } from '../hooks/useServiceQuery';
import { FailureMessage } from './FailureMessage';
import { LoadingSkeleton } from './LoadingSkeleton';

interface QueryContentProps<Data> {
  query: ServiceQuery<Data>;
  /** Completes the title "Couldn’t load …". */
  subject: string;
  children(data: Data): ReactNode;
}

/** Shows a query's skeleton, its error with Retry, or its data. */
export function QueryContent<Data>({ query, subject, children }: QueryContentProps<Data>) {
  switch (query.status) {
    case 'loading':
      return <LoadingSkeleton />;
    case 'failed':
      return (
        <FailureMessage
          title={`Couldn’t load ${subject}`}
          message={getUserMessage(
            query.error,
            'The phone’s storage didn’t answer. Nothing was lost.',
          )}
          onRetry={query.retry}
        />
      );
    case 'loaded':
      return children(query.data);
  }
}
