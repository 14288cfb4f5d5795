import { Controller, FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { invoicePeriodSchema, type InvoiceKind, type InvoicePeriod } from '@/domain';
import { useAppForm, type AppForm } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { CounterpartyField, type Counterparty } from './CounterpartySheet';
import { PeriodFields } from './PeriodFields';
import { getPeriodPresets } from './periodPresets';

const formSchema = invoicePeriodSchema.safeExtend({
  counterparty: z.object({ id: z.string(), name: z.string() }).nullable(),
});
type FormValues = z.infer<typeof formSchema>;

function toScope(
  logisticsOrgId: string,
  kind: InvoiceKind,
  { counterparty, ...period }: FormValues,
) {
  const counterpartyField = kind === 'driver' ? 'driverId' : 'clientOrgId';
  return { logisticsOrgId, kind, [counterpartyField]: counterparty?.id ?? null, ...period };
}

interface InitialScope {
  kind: InvoiceKind;
  counterparty?: Counterparty;
  period?: InvoicePeriod;
}

/** The form that chooses whose invoices to generate or export, and for which period. */
export function useInvoiceScopeForm(
  { kind, counterparty, period = getPeriodPresets().lastMonth }: InitialScope,
  onSubmit: (scope: ReturnType<typeof toScope>) => Promise<void>,
) {
  const { logisticsOrgId } = useActiveRole().membership;
  return useAppForm({
    schema: formSchema,
    defaultValues: { counterparty: counterparty ?? null, ...period },
    onSubmit: (values) => onSubmit(toScope(logisticsOrgId, kind, values)),
  });
}

interface InvoiceScopeFieldsProps {
  kind: InvoiceKind;
  form: AppForm<FormValues, FormValues>;
}

export function InvoiceScopeFields({ kind, form }: InvoiceScopeFieldsProps) {
  return (
    <FormProvider {...form}>
      <Controller
        control={form.control}
        name="counterparty"
        rules={{ onChange: () => form.clearErrors('root') }}
        render={({ field }) => (
          <CounterpartyField kind={kind} value={field.value} onChange={field.onChange} />
        )}
      />
      <PeriodFields />
    </FormProvider>
  );
}
