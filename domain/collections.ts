import type { z } from 'zod';
import { expenseSchema } from './expenses/expense';
import { inspectionSchema } from './inspections/inspection';
import { photoSchema } from './inspections/photo';
import { signatureSchema } from './inspections/signature';
import { invoiceSchema } from './invoices/invoice';
import { emailLogSchema } from './missions/emailLog';
import { missionPriceSchema, missionSchema } from './missions/mission';
import { declineReasonSchema, missionEventSchema } from './missions/missionEvent';
import { membershipSchema } from './organizations/membership';
import { organizationSchema } from './organizations/organization';
import { userSchema } from './organizations/user';
import { savedPlaceSchema } from './places/place';
import { missionProgressSchema, trackPointSchema } from './tracking/trackPoint';
import { fleetSchema, vehicleSchema } from './vehicles/vehicle';

const collectionSchemas = {
  declineReasons: declineReasonSchema,
  emailLogs: emailLogSchema,
  expenses: expenseSchema,
  fleets: fleetSchema,
  inspections: inspectionSchema,
  invoices: invoiceSchema,
  memberships: membershipSchema,
  missionEvents: missionEventSchema,
  missionPrices: missionPriceSchema,
  missionProgress: missionProgressSchema,
  missions: missionSchema,
  organizations: organizationSchema,
  photos: photoSchema,
  savedPlaces: savedPlaceSchema,
  signatures: signatureSchema,
  trackPoints: trackPointSchema,
  users: userSchema,
  vehicles: vehicleSchema,
};

export type CollectionName = keyof typeof collectionSchemas;
type DocumentsByCollection = {
  [Name in CollectionName]: z.output<(typeof collectionSchemas)[Name]>;
};
export type DocumentOf<Name extends CollectionName> = DocumentsByCollection[Name];

/** Validates stored `data` against the schema of `collection`. Every document stores its `id`. */
export function parseDocument<Name extends CollectionName>(
  collection: Name,
  data: unknown,
): DocumentOf<Name> {
  const schemas: { [Key in CollectionName]: z.ZodType<DocumentOf<Key>> } = collectionSchemas;
  return schemas[collection].parse(data);
}
