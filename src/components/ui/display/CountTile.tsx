import { useDocumentCount } from '../../../hooks/data/useDocumentCount';
import type { CollectionQuery } from '../../../services/Database';
import { StatTile, type StatTileProps } from './StatTile';

interface CountTileProps extends Omit<StatTileProps, 'value'> {
  /** The count stops at `query.limit`, so a limit of 1000 shows as `999+`. */
  query: CollectionQuery;
  /** A new value counts again. */
  refreshKey: unknown;
}

/** A tile whose value the server counts. */
export function CountTile({ query, refreshKey, ...tile }: CountTileProps) {
  const count = useDocumentCount(query, refreshKey);
  return <StatTile {...tile} value={count === query.limit ? `${count - 1}+` : count} />;
}
