import { FormProvider } from 'react-hook-form';
import { invoicePeriodSchema } from '@/domain';
import { PeriodFields } from '@/src/components/invoice/PeriodFields';
import { getPeriodPresets } from '@/src/components/invoice/periodPresets';
import { FormScreen, Notice, useAppForm } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';

function getDecimalSeparator(): '.' | ',' {
  return (1.5).toLocaleString().includes(',') ? ',' : '.';
}

export function ExportInvoicesScreen() {
  const { logisticsOrgId } = useActiveRole().membership;
  const { sharing } = useServices();
  const exportInvoiceLines = useCallable('exportInvoiceLines');
  const form = useAppForm({
    schema: invoicePeriodSchema,
    defaultValues: getPeriodPresets().lastMonth,
    onSubmit: async (period) => {
      const decimalSeparator = getDecimalSeparator();
      const { csv } = await exportInvoiceLines({ logisticsOrgId, decimalSeparator, ...period });
      await sharing.shareCsv(csv, `invoice-lines-${period.periodStart}-to-${period.periodEnd}.csv`);
    },
  });

  return (
    <FormScreen title="Export as CSV" form={form} submitLabel="Share CSV file" hasErrorSummary>
      <FormProvider {...form}>
        <PeriodFields />
      </FormProvider>
      <Notice
        color="accent"
        icon="information-circle"
        title="For Excel or your accountant"
        message="One row for each invoiced mission and expense on these dates, with its driver, amount and invoice. Lines on drafts are marked as such."
      />
    </FormScreen>
  );
}
