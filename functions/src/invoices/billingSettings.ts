import {
  getBillingSettingsId,
  getFirstRevision,
  getLineFields,
  reviseDocument,
  type Editor,
  type Invoice,
} from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, listDocuments } from '../common/firestore';
import { findInvoice, storeInvoice } from './invoiceStore';
import { applyCurrentTerms } from './invoiceTerms';

/** A changed draft gets a new revision, so an open confirmation of its old total is refused. */
function updateDraftTerms({ id }: Invoice, editor: Editor): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const draft = await findInvoice(id, transaction);
    if (draft?.status !== 'draft') return;

    const currentDraft = await applyCurrentTerms(draft);
    const changes = { ...currentDraft, ...getLineFields(draft.lines, currentDraft) };
    const command = { commandId: null, attemptNumber: 0, expectedRevision: draft.revision };
    const revisedDraft = reviseDocument(draft, changes, command, editor);
    if (revisedDraft) storeInvoice(transaction, revisedDraft);
  });
}

/** Lists the drafts that name `partyId`. The company is on all of its drafts. */
async function listPartyDrafts(logisticsOrgId: string, partyId: string): Promise<Invoice[]> {
  function listDrafts(name: 'invoices' | 'clientInvoices', counterpartyField: string) {
    const query = getCollection(name)
      .where('logisticsOrgId', '==', logisticsOrgId)
      .where('status', '==', 'draft');
    return listDocuments(
      partyId === logisticsOrgId ? query : query.where(counterpartyField, '==', partyId),
    );
  }
  const draftLists = await Promise.all([
    listDrafts('invoices', 'driverId'),
    listDrafts('clientInvoices', 'clientOrgId'),
  ]);
  return draftLists.flat();
}

/** Each draft is updated in its own transaction, so repeating an interrupted request finishes it. */
export const saveBillingSettings = defineCallable(
  'saveBillingSettings',
  async (
    { logisticsOrgId, partyId, commandId, attemptNumber, expectedRevision, ...fields },
    { userId },
  ) => {
    const { fullName } = await requireDispatcher(logisticsOrgId, userId);
    const editor = { userId, fullName };
    const command = { commandId, attemptNumber, expectedRevision };
    const id = getBillingSettingsId(logisticsOrgId, partyId);

    await firestore.runTransaction(async (transaction) => {
      const settings = await findDocument('billingSettings', id, transaction);
      // Revision 0 stands for no settings, so that of two first saves the second is a conflict.
      const savedSettings = settings
        ? reviseDocument(settings, fields, command, editor)
        : {
            id,
            logisticsOrgId,
            partyId,
            ...fields,
            ...getFirstRevision(command, editor),
            revision: 1,
          };
      if (savedSettings) transaction.set(getCollection('billingSettings').doc(id), savedSettings);
    });

    const drafts = await listPartyDrafts(logisticsOrgId, partyId);
    await Promise.all(drafts.map((draft) => updateDraftTerms(draft, editor)));
  },
);
