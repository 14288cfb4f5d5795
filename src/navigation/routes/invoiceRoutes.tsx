import type { InvoiceKind, InvoicePeriod } from '@/domain';
import type { Counterparty } from '@/src/components/invoice/CounterpartySheet';
import { BillingSettingsScreen } from '@/src/screens/admin/BillingSettingsScreen';
import { CompanyInvoicesScreen } from '@/src/screens/admin/CompanyInvoicesScreen';
import { CreditNoteScreen } from '@/src/screens/admin/CreditNoteScreen';
import { ExportInvoicesScreen } from '@/src/screens/admin/ExportInvoicesScreen';
import { GenerateInvoicesScreen } from '@/src/screens/admin/GenerateInvoicesScreen';
import { InvoiceDetailScreen } from '@/src/screens/common/InvoiceDetailScreen';
import { DriverInvoicesScreen } from '@/src/screens/driver/DriverInvoicesScreen';
import type { InvoiceFilter } from '@/src/store/queries/invoiceQueries';
import { Stack } from '../Stack';

/** Without `counterparty`, it selects every driver or every client. */
type InvoiceSelection = { kind: InvoiceKind; counterparty?: Counterparty };

export type InvoiceRouteParams = {
  CompanyInvoices: InvoiceSelection & { status?: InvoiceFilter['status'] };
  GenerateInvoices: InvoiceSelection & { period?: InvoicePeriod };
  ExportInvoices: InvoiceSelection;
  InvoiceDetail: { kind: InvoiceKind; invoiceId: string };
  CreditNote: { kind: InvoiceKind; invoiceId: string };
  /** The company's own organization, or a client's. */
  BillingSettings: { organizationId: string };
  /** For a former driver, who has no Invoices tab. */
  DriverInvoices: undefined;
};

export const invoiceRoutes = (
  <>
    <Stack.Screen name="CompanyInvoices" component={CompanyInvoicesScreen} />
    <Stack.Screen name="GenerateInvoices" component={GenerateInvoicesScreen} />
    <Stack.Screen name="ExportInvoices" component={ExportInvoicesScreen} />
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen name="CreditNote" component={CreditNoteScreen} />
    <Stack.Screen name="BillingSettings" component={BillingSettingsScreen} />
    <Stack.Screen name="DriverInvoices" component={DriverInvoicesScreen} />
  </>
);
