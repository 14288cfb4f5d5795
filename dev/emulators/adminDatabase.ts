import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseDocument, type CollectionName, type DocumentOf } from '@/domain';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './emulatorSettings';

process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
process.env.METADATA_SERVER_DETECTION = 'none';

/** Bypasses the rules, to arrange and inspect what the server stores. */
export const adminApp = initializeApp({ projectId: PROJECT_ID }, 'admin');
export const adminFirestore = getFirestore(adminApp);

export async function storeDocuments<Name extends CollectionName>(
  collection: Name,
  documents: readonly DocumentOf<Name>[],
): Promise<void> {
  const batch = adminFirestore.batch();
  for (const document of documents) {
    batch.set(adminFirestore.collection(collection).doc(document.id), document);
  }
  await batch.commit();
}

export async function readStoredDocument<Name extends CollectionName>(
  collection: Name,
  id: string,
): Promise<DocumentOf<Name> | undefined> {
  const snapshot = await adminFirestore.collection(collection).doc(id).get();
  return snapshot.exists ? parseDocument(collection, snapshot.data()) : undefined;
}

export async function readStoredDocuments<Name extends CollectionName>(
  collection: Name,
  field: keyof DocumentOf<Name> & string,
  value: unknown,
): Promise<DocumentOf<Name>[]> {
  const snapshot = await adminFirestore.collection(collection).where(field, '==', value).get();
  return snapshot.docs.map((document) => parseDocument(collection, document.data()));
}
