import {
  INVOICE_COLLECTIONS,
  ISSUED_INVOICE_STATUSES,
  type InvoiceKind,
  type InvoiceStatus,
} from '@/domain';
import type { CollectionQuery, IdQuery, ListQuery, QueryFilter } from '@/src/services/Database';

const PAGE_SIZE = 20;
/** A month's drafts fit on one page, so that one action can issue them all. */
const DRAFT_PAGE_SIZE = 100;
const MAX_DRIVER_COUNT = 1000;
const INVOICE_COUNT_LIMIT = 1000;
const MAX_UNPAID_INVOICE_COUNT = 10_000;

type InvoiceCollection = (typeof INVOICE_COLLECTIONS)[InvoiceKind];

/** `null` matches every value. */
export interface InvoiceFilter {
  kind: InvoiceKind;
  /** Only client invoices can be `overdue`. */
  status: InvoiceStatus | 'overdue' | null;
  /** The id of a driver or of a client organization. */
  counterpartyId: string | null;
}

export function queryInvoice(kind: InvoiceKind, invoiceId: string): IdQuery<InvoiceCollection> {
  return { collection: INVOICE_COLLECTIONS[kind], id: invoiceId };
}

/** For dispatchers. Sum `dueCents` for the amount due. `null` selects every client. */
export function queryUnpaidClientInvoices(
  logisticsOrgId: string,
  clientOrgId: string | null,
): ListQuery<'clientInvoices'> {
  const filters: QueryFilter<'clientInvoices'>[] = [
    ['logisticsOrgId', '==', logisticsOrgId],
    ['status', '==', 'issued'],
  ];
  if (clientOrgId) filters.push(['clientOrgId', '==', clientOrgId]);
  return { collection: 'clientInvoices', filters, limit: MAX_UNPAID_INVOICE_COUNT };
}

/** For dispatchers, longest overdue first. `today` is a calendar date. */
export function queryOverdueInvoices(
  logisticsOrgId: string,
  today: string,
  clientOrgId: string | null = null,
): ListQuery<'clientInvoices'> {
  const query = queryUnpaidClientInvoices(logisticsOrgId, clientOrgId);
  return {
    ...query,
    filters: [...query.filters, ['dueDate', '<', today]],
    orderBy: ['dueDate', 'asc'],
  };
}

/** For dispatchers. */
export function queryInvoices(
  logisticsOrgId: string,
  { kind, status, counterpartyId }: InvoiceFilter,
  today: string,
): CollectionQuery<InvoiceCollection> {
  if (status === 'overdue') {
    return { ...queryOverdueInvoices(logisticsOrgId, today, counterpartyId), limit: PAGE_SIZE };
  }
  const counterpartyField = kind === 'driver' ? 'driverId' : 'clientOrgId';
  const filters: (QueryFilter<'invoices'> | QueryFilter<'clientInvoices'>)[] = [
    ['logisticsOrgId', '==', logisticsOrgId],
  ];
  if (counterpartyId) filters.push([counterpartyField, '==', counterpartyId]);
  if (status) filters.push(['status', '==', status]);
  return {
    collection: INVOICE_COLLECTIONS[kind],
    filters,
    orderBy: ['createdAt', 'desc'],
    limit: status === 'draft' ? DRAFT_PAGE_SIZE : PAGE_SIZE,
  };
}

export function queryInvoiceCount(
  logisticsOrgId: string,
  filter: InvoiceFilter,
  today: string,
): CollectionQuery<InvoiceCollection> {
  return { ...queryInvoices(logisticsOrgId, filter, today), limit: INVOICE_COUNT_LIMIT };
}

/**
 * The issued invoices of a client, for its admins, or of a driver. A driver's come from every
 * organization, including those that they have left.
 */
export function queryOwnInvoices(
  kind: InvoiceKind,
  counterpartyId: string,
): CollectionQuery<InvoiceCollection> {
  return {
    collection: INVOICE_COLLECTIONS[kind],
    filters: [
      [kind === 'driver' ? 'driverId' : 'clientOrgId', '==', counterpartyId],
      ['status', 'in', ISSUED_INVOICE_STATUSES],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  };
}

/** Matches nothing until a dispatcher has saved settings for `partyId`. */
export function queryBillingSettings(
  logisticsOrgId: string,
  partyId: string,
): ListQuery<'billingSettings'> {
  return {
    collection: 'billingSettings',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['partyId', '==', partyId],
    ],
    limit: 1,
  };
}

/** Includes removed drivers, who may still be owed money. */
export function queryBillableDrivers(logisticsOrgId: string): ListQuery<'memberships'> {
  return {
    collection: 'memberships',
    filters: [
      ['logisticsOrgId', '==', logisticsOrgId],
      ['status', 'in', ['active', 'removed']],
      ['canDrive', '==', true],
    ],
    limit: MAX_DRIVER_COUNT,
  };
}

export function queryReceiptPhoto(photoId: string): IdQuery<'photos'> {
  return { collection: 'photos', id: photoId };
}
