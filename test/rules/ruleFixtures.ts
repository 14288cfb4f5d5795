import { randomUUID } from 'node:crypto';
import { adminFirestore } from '@/dev/emulators/adminDatabase';
import {
  expenseOwnerFieldsSchema,
  photoOwnerFieldsSchema,
  toAppErrorData,
  type CollectionName,
  type Mission,
  type TrackPoint,
} from '@/domain';
import {
  buildExpense,
  buildInspection,
  buildMissionProgress,
  buildPhoto,
  buildSignature,
} from '../support/builders';
import { storeMission, type TestCompany } from '../support/emulator/createTestCompany';
import type { TestUser } from '../support/emulator/createTestUser';

export type Fields = { id: string } & Record<string, unknown>;
type Outcome = 'allowed' | 'denied';

export interface OwnerIds {
  missionId: string;
  ownerId: string;
}

/** Each builder returns the fields that a driver sends, without the server's. */
export const recordBuilders = {
  expenses: (ids: OwnerIds) =>
    expenseOwnerFieldsSchema.parse(buildExpense({ ...ids, id: randomUUID() })),
  inspections: (ids: OwnerIds) => buildInspection(ids),
  missionProgress: (ids: OwnerIds) => buildMissionProgress(ids),
  photos: (ids: OwnerIds) => photoOwnerFieldsSchema.parse(buildPhoto({ ...ids, id: randomUUID() })),
  signatures: (ids: OwnerIds) => buildSignature(ids),
  trackPoints: (ids: OwnerIds): TrackPoint => ({
    ...ids,
    id: randomUUID(),
    lat: 51.02,
    lng: 3.73,
    speedKmh: 98.5,
    recordedAt: Date.now(),
  }),
};

/** Stores a mission, and returns the ids that make a record its assigned driver's. */
export async function storeOwnMission(
  company: TestCompany,
  overrides: Partial<Mission> = {},
): Promise<OwnerIds> {
  const mission = await storeMission(company, overrides);
  return { missionId: mission.id, ownerId: company.driver.id };
}

export async function getOutcome(request: Promise<unknown>): Promise<Outcome> {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (toAppErrorData(error).code === 'permission_denied') return 'denied';
    throw error;
  }
}

/** Merges `documents` in one batch, through the app's adapter. */
export function tryWrite(user: TestUser, collection: CollectionName, ...documents: Fields[]) {
  const writes = documents.map((fields) => ({ collection, id: fields.id, fields }));
  return getOutcome(user.database.writeDocuments(writes));
}

export function tryDelete(user: TestUser, collection: CollectionName, id: string) {
  return getOutcome(user.database.writeDocuments([{ collection, id, fields: null }]));
}

/** Merges `fields` as the server, which the rules do not restrict. */
export async function storeFields<Stored extends Fields>(collection: string, fields: Stored) {
  await adminFirestore.collection(collection).doc(fields.id).set(fields, { merge: true });
  return fields;
}

/** Builds a record, and stores the receipt without which the rules refuse an expense. */
export async function prepareRecord(collection: keyof typeof recordBuilders, ids: OwnerIds) {
  if (collection !== 'expenses') return recordBuilders[collection](ids);
  const expense = { ...recordBuilders.expenses(ids), receiptPhotoId: randomUUID() };
  const receipt = { id: expense.receiptPhotoId, angle: 'receipt', expenseId: expense.id };
  await storeFields('photos', { ...recordBuilders.photos(ids), ...receipt });
  return expense;
}
