import { ExportInvoicesScreen } from '@/src/screens/admin/ExportInvoicesScreen';
import { GenerateInvoicesScreen } from '@/src/screens/admin/GenerateInvoicesScreen';
import { InvoiceDetailScreen } from '@/src/screens/common/InvoiceDetailScreen';
import { DriverInvoicesScreen } from '@/src/screens/driver/DriverInvoicesScreen';
import { Stack } from '../Stack';

export type InvoiceRouteParams = {
  InvoiceDetail: { invoiceId: string };
  GenerateInvoices: undefined;
  ExportInvoices: undefined;
  /** For a former driver, who has no Invoices tab. */
  DriverInvoices: undefined;
};

export const invoiceRoutes = (
  <>
    <Stack.Screen name="InvoiceDetail" component={InvoiceDetailScreen} />
    <Stack.Screen name="GenerateInvoices" component={GenerateInvoicesScreen} />
    <Stack.Screen name="ExportInvoices" component={ExportInvoicesScreen} />
    <Stack.Screen name="DriverInvoices" component={DriverInvoicesScreen} />
  </>
);
