import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  getCountFromServer,
  limit,
  onSnapshot,
  orderBy,
  query as createQuery,
  where,
  type DocumentSnapshot,
  type Firestore,
  type SnapshotMetadata,
} from 'firebase/firestore';
import * as lite from 'firebase/firestore/lite';
import {
  parseDocument,
  parseDocuments,
  removeLoneSurrogates,
  type ParsedDocuments,
} from '@/domain';
import type { Database, DocumentQuery, DocumentWrite, CollectionQuery } from '../Database';
import type { FirebaseClients } from './createFirebaseClients';
import { runFirebaseRequest, toAppError } from './firebaseErrors';

function toFirestoreQuery(firestore: Firestore, query: CollectionQuery) {
  const filters = query.filters.map(([field, operator, value]) => where(field, operator, value));
  const ordering = query.orderBy ? [orderBy(...query.orderBy)] : [];
  const reference = collection(firestore, query.collection);
  return createQuery(reference, ...filters, ...ordering, limit(query.limit));
}

function watchSnapshots(
  firestore: Firestore,
  query: DocumentQuery,
  onChange: (
    snapshots: DocumentSnapshot[],
    metadata: SnapshotMetadata,
    changedIds: string[],
  ) => void,
  onError: (error: unknown) => void,
) {
  // Without metadata changes, the server's confirmation of a cached result raises no event.
  const options = { includeMetadataChanges: true };
  if ('id' in query) {
    return onSnapshot(doc(firestore, query.collection, query.id), options, {
      next: (snapshot) =>
        onChange(snapshot.exists() ? [snapshot] : [], snapshot.metadata, [query.id]),
      error: onError,
    });
  }
  return onSnapshot(toFirestoreQuery(firestore, query), options, {
    next: (snapshot) =>
      onChange(
        snapshot.docs,
        snapshot.metadata,
        snapshot.docChanges().map(({ doc: { id } }) => id),
      ),
    error: onError,
  });
}

function getWrittenFields({ fields, serverTimeField }: DocumentWrite) {
  return {
    ...removeLoneSurrogates(fields),
    ...(serverTimeField && { [serverTimeField]: lite.serverTimestamp() }),
  };
}

export function createDatabase({ firestore, liteFirestore }: FirebaseClients): Database {
  async function reconnect() {
    await disableNetwork(firestore);
    await enableNetwork(firestore);
  }

  return {
    watchDocuments: (query, onResult, onError, onDisconnect) => {
      let hasResult = false;
      const handleError = (cause: unknown) => {
        const error = toAppError(cause);
        onError(error);
        // The write that revokes a listener can fail to reach the others that match its document,
        // such as a removed dispatcher's own membership. A new stream delivers it.
        if (hasResult && error.code === 'permission_denied') void Promise.allSettled([reconnect()]);
      };
      // A board can hold thousands of documents, so each is parsed once for each change.
      const parsedById = new Map<string, ParsedDocuments<typeof query.collection>>();
      const handleChange = (
        snapshots: DocumentSnapshot[],
        metadata: SnapshotMetadata,
        changedIds: string[],
      ) => {
        changedIds.forEach((id) => parsedById.delete(id));
        if (metadata.fromCache) {
          onDisconnect?.();
          return;
        }
        const results = snapshots.map((snapshot) => {
          const parsed =
            parsedById.get(snapshot.id) ?? parseDocuments(query.collection, [snapshot]);
          parsedById.set(snapshot.id, parsed);
          return parsed;
        });
        hasResult = true;
        onResult(
          results.flatMap(({ documents }) => documents),
          results.flatMap(({ unreadableIds }) => unreadableIds),
        );
      };
      return watchSnapshots(firestore, query, handleChange, handleError);
    },
    getDocument: (query) =>
      runFirebaseRequest(async () => {
        const snapshot = await lite.getDoc(lite.doc(liteFirestore, query.collection, query.id));
        return snapshot.exists() ? parseDocument(query.collection, snapshot.data()) : null;
      }),
    countDocuments: (query) =>
      runFirebaseRequest(async () => {
        const snapshot = await getCountFromServer(toFirestoreQuery(firestore, query));
        return snapshot.data().count;
      }),
    writeDocuments: (writes) =>
      runFirebaseRequest(() => {
        const batch = lite.writeBatch(liteFirestore);
        for (const write of writes) {
          const reference = lite.doc(liteFirestore, write.collection, write.id);
          if (write.fields) batch.set(reference, getWrittenFields(write), { merge: true });
          else batch.delete(reference);
        }
        return batch.commit();
      }),
    reconnect,
  };
}
