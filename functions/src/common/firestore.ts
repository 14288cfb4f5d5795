import { initializeApp } from 'firebase-admin/app';
import {
  getFirestore,
  type DocumentSnapshot,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { ZodError } from 'zod';
import { AppError, parseDocument, type CollectionName, type DocumentOf } from '@/domain';

export const firestore = getFirestore(initializeApp());

/** Returns a collection whose reads are validated by its domain schema and whose writes are typed. */
export function getCollection<Name extends CollectionName>(name: Name) {
  return firestore.collection(name).withConverter<DocumentOf<Name>, DocumentOf<Name>>({
    toFirestore: (document: DocumentOf<Name>) => document,
    fromFirestore: (snapshot) => parseDocument(name, snapshot.data()),
  });
}

export async function findDocument<Name extends CollectionName>(
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<DocumentOf<Name> | undefined> {
  const reference = getCollection(name).doc(id);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return snapshot.data();
}

export async function requireDocument<Name extends CollectionName>(
  name: Name,
  id: string,
  transaction?: Transaction,
): Promise<DocumentOf<Name>> {
  const document = await findDocument(name, id, transaction);
  if (!document) throw new AppError('not_found', `Document ${name}/${id} does not exist.`);
  return document;
}

/** Logs each document that fails its schema, and returns its id instead of failing the list. */
function parseSnapshots<Document>(snapshots: readonly DocumentSnapshot<Document>[]) {
  const documents = new Map<string, Document>();
  const unreadableIds: string[] = [];
  for (const snapshot of snapshots) {
    try {
      const document = snapshot.data();
      if (document) documents.set(snapshot.id, document);
    } catch (error) {
      if (!(error instanceof ZodError)) throw error;
      const fields = error.issues.map((issue) => issue.path.join('.'));
      logger.error('Unreadable document', { path: snapshot.ref.path, fields });
      unreadableIds.push(snapshot.id);
    }
  }
  return { documents, unreadableIds };
}

export async function listReadableDocuments<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<{ documents: Document[]; unreadableIds: string[] }> {
  const { docs: snapshots } = await (transaction ? transaction.get(query) : query.get());
  const { documents, unreadableIds } = parseSnapshots(snapshots);
  return { documents: [...documents.values()], unreadableIds };
}

/** Reads `ids` in one request. A missing document is in neither part of the result. */
export async function readDocumentsById<Name extends CollectionName>(
  name: Name,
  ids: readonly string[],
  transaction?: Transaction,
) {
  const references = [...new Set(ids)].map((id) => getCollection(name).doc(id));
  const reader = transaction ?? firestore;
  const snapshots = references.length > 0 ? await reader.getAll(...references) : [];
  return parseSnapshots(snapshots as DocumentSnapshot<DocumentOf<Name>>[]);
}

export async function listDocuments<Document>(
  query: Query<Document>,
  transaction?: Transaction,
): Promise<Document[]> {
  return (await listReadableDocuments(query, transaction)).documents;
}
