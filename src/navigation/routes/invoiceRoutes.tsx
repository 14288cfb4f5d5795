export type InvoiceRouteParams = {
  InvoiceDetail: { invoiceId: string };
  /** For a former driver, who has no Invoices tab. */
  DriverInvoices: undefined;
};

export const invoiceRoutes = <></>;
