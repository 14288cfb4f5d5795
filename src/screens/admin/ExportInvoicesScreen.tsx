import { useState } from 'react';
import { formatCount } from '@/domain';
import {
  InvoiceScopeFields,
  useInvoiceScopeForm,
} from '@/src/components/invoice/InvoiceScopeFields';
import { FormScreen, Notice } from '@/src/components/ui';
import { getDecimalSeparator } from '@/src/formatting/numbers';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import type { ScreenProps } from '@/src/navigation/Stack';

export function ExportInvoicesScreen({ route }: ScreenProps<'ExportInvoices'>) {
  const { kind } = route.params;
  const { sharing } = useServices();
  const [unreadableCount, setUnreadableCount] = useState(0);
  const exportInvoiceLines = useCallable('exportInvoiceLines');
  const form = useInvoiceScopeForm(route.params, async (scope) => {
    const result = await exportInvoiceLines({ ...scope, decimalSeparator: getDecimalSeparator() });
    setUnreadableCount(result.unreadableCount);
    await sharing.shareCsv(
      result.csv,
      `${kind}-invoices-${scope.periodStart}-to-${scope.periodEnd}.csv`,
    );
  });

  return (
    <FormScreen
      title={`Export ${kind} invoices`}
      form={form}
      submitLabel="Share CSV file"
      hasErrorSummary
    >
      {unreadableCount > 0 && (
        <Notice
          color="danger"
          icon="alert-circle"
          title={`That file lacks ${formatCount(unreadableCount, 'invoice')}`}
          message="The stored data couldn’t be read. Tell whoever runs Keyroute for you."
        />
      )}
      <InvoiceScopeFields kind={kind} form={form} />
      <Notice
        color="accent"
        icon="information-circle"
        title="For Excel or your accountant"
        message="Every invoice, draft and credit note whose period ends on these dates, with a row for each line and for its VAT."
      />
    </FormScreen>
  );
}
