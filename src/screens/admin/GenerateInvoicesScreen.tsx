import { StackActions } from '@react-navigation/native';
import { Controller, FormProvider } from 'react-hook-form';
import { z } from 'zod';
import {
  AppError,
  formatCount,
  invoicePeriodSchema,
  MAX_INVOICE_LINE_COUNT,
} from '../../../domain';
import { ALL_DRIVERS } from '../../components/invoice/DriverChoiceSheet';
import { DriverField } from '../../components/invoice/DriverField';
import { PeriodFields } from '../../components/invoice/PeriodFields';
import { getPeriodPresets } from '../../components/invoice/periodPresets';
import { FormScreen, Notice, Section, useAppForm, useOverlays } from '../../components/ui';
import { useCallable } from '../../hooks/data/useCallable';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useActiveRole } from '../../hooks/useSession';

const formSchema = invoicePeriodSchema.safeExtend({
  driver: z.object({ id: z.string().nullable(), name: z.string() }),
});

export function GenerateInvoicesScreen() {
  const { logisticsOrgId } = useActiveRole().membership;
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const generateInvoices = useCallable('generateInvoices');
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { driver: ALL_DRIVERS, ...getPeriodPresets().lastMonth },
    onSubmit: async ({ driver, ...period }) => {
      const request = { logisticsOrgId, driverId: driver.id, ...period };
      const { invoiceIds } = await generateInvoices(request);
      const [invoiceId] = invoiceIds;
      if (!invoiceId) throw new AppError('nothing_to_invoice', 'invoiceIds is empty.');

      if (invoiceIds.length === 1)
        closeScreen(StackActions.replace('InvoiceDetail', { invoiceId }));
      else closeScreen();
      showSuccess(`${formatCount(invoiceIds.length, 'draft')} ready to review`);
    },
  });

  return (
    <FormScreen title="Generate invoices" form={form} submitLabel="Generate drafts" hasErrorSummary>
      <Section title="Who to pay">
        <Controller
          control={form.control}
          name="driver"
          rules={{ onChange: () => form.clearErrors('root') }}
          render={({ field }) => <DriverField value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <FormProvider {...form}>
        <PeriodFields />
      </FormProvider>
      <Notice
        color="accent"
        icon="information-circle"
        title="Drivers don’t see drafts"
        message={`You get one for each driver and currency, with the completed missions and expenses that aren’t invoiced yet. After ${MAX_INVOICE_LINE_COUNT} lines, another draft starts.`}
      />
    </FormScreen>
  );
}
