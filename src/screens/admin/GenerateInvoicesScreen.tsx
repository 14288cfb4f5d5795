import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { AppError, formatCount, invoicePeriodSchema, MAX_INVOICE_LINE_COUNT } from '@/domain';
import {
  ALL_DRIVERS,
  DriverChoiceSheet,
  type DriverChoice,
} from '@/src/components/invoice/DriverChoiceSheet';
import { PeriodFields } from '@/src/components/invoice/PeriodFields';
import { getPeriodPresets } from '@/src/components/invoice/periodPresets';
import {
  FormScreen,
  Notice,
  PickerField,
  Section,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useActiveRole } from '@/src/hooks/useSession';

const formSchema = invoicePeriodSchema.safeExtend({
  driver: z.object({ id: z.string().nullable(), name: z.string() }),
});

interface DriverFieldProps {
  value: DriverChoice;
  onChange: (driver: DriverChoice) => void;
}

function DriverField({ value, onChange }: DriverFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        label="Driver"
        text={value.name}
        icon={value.id ? 'person-outline' : 'people-outline'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DriverChoiceSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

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
