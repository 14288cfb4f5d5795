import type { Transaction } from 'firebase-admin/firestore';
import {
  OPEN_STATUSES,
  organizationDetailsSchema,
  reviseDocument,
  type EditCommand,
  type Editor,
  type Organization,
  type OrganizationDetails,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments } from '../common/firestore';
import { storeMission } from '../missions/storeMission';
import { requireManagedOrganization } from './organizationAccess';

const COPIED_FIELDS = ['name', 'phone', 'distanceUnit'] as const;

/** Returns the fields of `organization` that each of its memberships stores. */
export function getOrganizationCopy(organization: Organization) {
  const { id, name, kind, logisticsOrgId, distanceUnit } = organization;
  return {
    organizationId: id,
    organizationName: name,
    organizationKind: kind,
    logisticsOrgId,
    distanceUnit,
  };
}

/** Updates memberships and open missions. Ended missions keep the details that they ended with. */
async function updateOrganizationCopies(
  transaction: Transaction,
  organization: Organization,
): Promise<void> {
  const { id, name, phone } = organization;
  const isClient = organization.kind === 'client';
  const [memberships, openMissions] = await Promise.all([
    transaction.get(getCollection('memberships').where('organizationId', '==', id)),
    listDocuments(
      getCollection('missions')
        .where(isClient ? 'clientOrgId' : 'logisticsOrgId', '==', id)
        .where('status', 'in', OPEN_STATUSES),
      transaction,
    ),
  ]);

  const missionFields = isClient
    ? { clientOrgName: name }
    : { logisticsOrgName: name, dispatchPhone: phone };
  const membershipFields = getOrganizationCopy(organization);
  for (const { ref } of memberships.docs) transaction.update(ref, membershipFields);
  for (const mission of openMissions) storeMission(transaction, { ...mission, ...missionFields });
}

/** Stores the details in `input` as the next revision. It reads and then writes, so call it last. */
export async function reviseOrganization(
  transaction: Transaction,
  organization: Organization,
  input: OrganizationDetails & EditCommand,
  editor: Editor,
): Promise<Organization | null> {
  const details = organizationDetailsSchema.parse(input);
  const revised = reviseDocument(organization, details, input, editor);
  if (!revised) return null;

  if (COPIED_FIELDS.some((field) => revised[field] !== organization[field])) {
    await updateOrganizationCopies(transaction, revised);
  }
  transaction.set(getCollection('organizations').doc(revised.id), revised);
  return revised;
}

export const updateOrganization = defineCallable('updateOrganization', (input, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const { organization, admin } = await requireManagedOrganization(transaction, input.id, userId);
    await reviseOrganization(transaction, organization, input, admin);
  }),
);
