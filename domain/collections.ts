import type { z } from 'zod';
import { driverProfileSchema } from './dispatch/driverProfile';
import { expenseSchema } from './expenses/expense';
import { expenseReviewSchema } from './expenses/expenseReview';
import { inspectionSchema } from './inspections/inspection';
import { photoSchema } from './inspections/photo';
import { signatureSchema } from './inspections/signature';
import { billingSettingsSchema } from './invoices/billingSettings';
import { clientInvoiceSchema, driverInvoiceSchema } from './invoices/invoice';
import { emailLogSchema } from './missions/emailLog';
import { missionSchema } from './missions/mission';
import { declineReasonSchema, missionEventSchema } from './missions/missionEvent';
import { endedAssignmentSchema, missionPriceSchema } from './missions/missionPrice';
import { membershipSchema } from './organizations/membership';
import { organizationSchema } from './organizations/organization';
import { trackingLinkSchema } from './organizations/trackingLink';
import { userSchema } from './organizations/user';
import { savedPlaceSchema } from './places/place';
import { clientChargeSchema } from './pricing/clientCharge';
import { ledgerBackfillSchema, ledgerRecordSchema } from './pricing/ledger';
import { monthlyTotalsSchema } from './pricing/monthlyTotals';
import { rateCardSchema } from './pricing/rateCard';
import { missionProgressSchema, trackPointSchema } from './tracking/trackPoint';
import { fleetSchema, vehicleSchema } from './vehicles/vehicle';

const collectionSchemas = {
  billingSettings: billingSettingsSchema,
  clientCharges: clientChargeSchema,
  clientInvoices: clientInvoiceSchema,
  declineReasons: declineReasonSchema,
  driverProfiles: driverProfileSchema,
  emailLogs: emailLogSchema,
  expenseReviews: expenseReviewSchema,
  endedAssignments: endedAssignmentSchema,
  expenses: expenseSchema,
  fleets: fleetSchema,
  inspections: inspectionSchema,
  invoices: driverInvoiceSchema,
  ledgerBackfills: ledgerBackfillSchema,
  ledgerRecords: ledgerRecordSchema,
  memberships: membershipSchema,
  missionEvents: missionEventSchema,
  missionPrices: missionPriceSchema,
  missionProgress: missionProgressSchema,
  missions: missionSchema,
  monthlyTotals: monthlyTotalsSchema,
  organizations: organizationSchema,
  photos: photoSchema,
  rateCards: rateCardSchema,
  savedPlaces: savedPlaceSchema,
  signatures: signatureSchema,
  trackingLinks: trackingLinkSchema,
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

export interface ParsedDocuments<Name extends CollectionName> {
  documents: DocumentOf<Name>[];
  /** The documents that fail their schema, such as those of a newer version of the app. */
  unreadableIds: string[];
}

/** Parses each of `snapshots` on its own, so that one invalid document never fails a list. */
export function parseDocuments<Name extends CollectionName>(
  collection: Name,
  snapshots: readonly { id: string; data: () => unknown }[],
): ParsedDocuments<Name> {
  const parsed: ParsedDocuments<Name> = { documents: [], unreadableIds: [] };
  for (const snapshot of snapshots) {
    try {
      parsed.documents.push(parseDocument(collection, snapshot.data()));
    } catch {
      parsed.unreadableIds.push(snapshot.id);
    }
  }
  return parsed;
}
