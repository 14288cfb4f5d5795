import { Notice } from '@/src/components/ui';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { useIsOffline } from '@/src/hooks/useStore';

/** Says that `result` lacks missions, so that a free driver or an empty day may not be one. */
export function PartialListNotice({ result }: { result: QueryResult<unknown> }) {
  const isOffline = useIsOffline();
  if (!result.isTruncated) return null;
  return (
    <Notice
      color="warning"
      icon="layers-outline"
      title="Not every transfer is shown"
      message={
        isOffline
          ? 'Only the earliest ones are on this phone. The rest load when you’re back online.'
          : 'A driver who looks free may have work. Search finds every transfer.'
      }
    />
  );
}
