import type { InvoiceStatus } from '@/domain';
import type { IdQuery, ListQuery, QueryFilter } from '@/src/services/Database';

const PAGE_SIZE = 20;
const MAX_DRIVER_COUNT = 1000;
const INVOICE_COUNT_LIMIT = 1000;

/** `null` matches every value. */
interface InvoiceFilter {
  status: InvoiceStatus | null;
  driverId: string | null;
}

export function queryInvoice(invoiceId: string): IdQuery<'invoices'> {
  return { collection: 'invoices', id: invoiceId };
}

/** For dispatchers. */
export function queryInvoices(
  logisticsOrgId: string,
  { status, driverId }: InvoiceFilter,
): ListQuery<'invoices'> {
  const filters: QueryFilter<'invoices'>[] = [['logisticsOrgId', '==', logisticsOrgId]];
  if (driverId) filters.push(['driverId', '==', driverId]);
  if (status) filters.push(['status', '==', status]);
  return { collection: 'invoices', filters, orderBy: ['createdAt', 'desc'], limit: PAGE_SIZE };
}

export function queryInvoiceCount(
  logisticsOrgId: string,
  filter: InvoiceFilter,
): ListQuery<'invoices'> {
  return { ...queryInvoices(logisticsOrgId, filter), limit: INVOICE_COUNT_LIMIT };
}

/** A driver's own invoices from every organization, including those that they have left. */
export function queryOwnInvoices(driverId: string): ListQuery<'invoices'> {
  return {
    collection: 'invoices',
    filters: [
      ['driverId', '==', driverId],
      ['status', 'in', ['issued', 'paid']],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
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
