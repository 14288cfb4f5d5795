import type { ReactNode } from 'react';
import { formatCount, getErrorMessage } from '@/domain';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useIsOffline } from '@/src/hooks/useStore';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { Notice } from './Notice';
import { Skeleton } from './Skeleton';

export interface QueryBoundaryProps<Data> {
  result: QueryResult<Data>;
  /** Completes "Couldn’t load …": "transfers", "this invoice". */
  subject: string;
  children: (data: Data) => ReactNode;
}

/** Stands in for the rows whose documents fail their schema. */
export function UnreadableNotice({ count = 0 }: { count?: number }) {
  if (count === 0) return null;
  return (
    <Notice
      color="warning"
      icon="eye-off-outline"
      title={`${formatCount(count, 'item')} can’t be shown`}
      message="Nothing is lost. Update Keyroute, or tell dispatch if this stays."
    />
  );
}

/** Renders `children` once there is data, and until then the loading, error or offline state. */
export function QueryBoundary<Data>({ result, subject, children }: QueryBoundaryProps<Data>) {
  const isOffline = useIsOffline();

  if (result.data !== undefined) {
    return (
      <>
        <UnreadableNotice count={result.unreadableCount} />
        {children(result.data)}
      </>
    );
  }
  if (result.error) {
    return (
      <ErrorState
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(result.error.code)}
        onRetry={result.retry}
      />
    );
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="Not on this phone yet"
        message={`We’ll load ${subject} as soon as you’re back online.`}
      />
    );
  }
  return <Skeleton label={`Loading ${subject}`} />;
}
