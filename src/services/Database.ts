import type { AppError, CollectionName, DocumentOf } from '@/domain';
import type { Unsubscribe } from './deviceServices';

type FieldName<Name extends CollectionName> = keyof DocumentOf<Name> & string;
type FieldValue = string | number | boolean | null;

type FieldFilter<Field extends string> =
  | readonly [Field, '==' | '<' | '<=' | '>' | '>=' | 'array-contains', FieldValue]
  | readonly [Field, 'in' | 'array-contains-any', readonly FieldValue[]];
export type QueryFilter<Name extends CollectionName> = FieldFilter<FieldName<Name>>;

/** What adapters and hooks accept. Queries are declared as `ListQuery`, which checks field names. */
export interface CollectionQuery<
  Name extends CollectionName = CollectionName,
  Field extends string = string,
> {
  collection: Name;
  /** Must constrain every field that the collection's read rule uses. */
  filters: readonly FieldFilter<Field>[];
  orderBy?: readonly [Field, 'asc' | 'desc'];
  limit: number;
}
export type ListQuery<Name extends CollectionName> = CollectionQuery<Name, FieldName<Name>>;

/** Matches one document, or none. */
export interface IdQuery<Name extends CollectionName = CollectionName> {
  collection: Name;
  id: string;
}

/** A read as plain data, so that it can be a cache key and tests can run it against the rules. */
export type DocumentQuery<Name extends CollectionName = CollectionName> =
  CollectionQuery<Name> | IdQuery<Name>;

export interface DocumentWrite {
  collection: CollectionName;
  id: string;
  /** The fields to merge into the document. `null` deletes it. */
  fields: Record<string, unknown> | null;
  /** A further field, which the server sets to its own time. */
  serverTimeField?: string;
}

export interface Database {
  /**
   * Reports only results that the server confirmed. After `onDisconnect`, the last result may be
   * out of date until the next one. A document that fails its schema is in `unreadableIds`.
   */
  watchDocuments: <Name extends CollectionName>(
    query: DocumentQuery<Name>,
    onResult: (documents: DocumentOf<Name>[], unreadableIds?: string[]) => void,
    onError: (error: AppError) => void,
    onDisconnect?: () => void,
  ) => Unsubscribe;
  getDocument: <Name extends CollectionName>(
    query: IdQuery<Name>,
  ) => Promise<DocumentOf<Name> | null>;
  /** Counts the matches on the server, up to the query's `limit`. */
  countDocuments: (query: CollectionQuery) => Promise<number>;
  /** Commits `writes` atomically in one request, with a timeout and without retries. */
  writeDocuments: (writes: readonly DocumentWrite[]) => Promise<void>;
  /** Restarts the listeners' connection without waiting for its backoff. */
  reconnect: () => Promise<void>;
}
