import { Controller, FormProvider } from 'react-hook-form';
import { z } from 'zod';
import { invoicePeriodSchema } from '@/domain';
import { CounterpartyField } from '@/src/components/invoice/CounterpartySheet';
import { PeriodFields } from '@/src/components/invoice/PeriodFields';
import { getPeriodPresets } from '@/src/components/invoice/periodPresets';
import { FormScreen, Notice, useAppForm } from '@/src/components/ui';
import { getDecimalSeparator } from '@/src/formatting/numbers';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useServices } from '@/src/hooks/useServices';
import { useActiveRole, useDistanceUnit } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';

const partySchema = z.object({ id: z.string(), name: z.string() }).nullable();
const formSchema = invoicePeriodSchema.safeExtend({ client: partySchema, driver: partySchema });

const CONTENT_MESSAGES = {
  client:
    'Each transfer that ended on these dates, with its planned and actual times, distance, new damage and price before VAT.',
  dispatcher:
    'Each transfer that ended on these dates, with its times, distance, new damage, price and fee. It adds up to the Money tab, and shows your margins, so keep it from clients and drivers.',
};

export function ExportTransfersScreen({ route }: ScreenProps<'ExportTransfers'>) {
  const { period = getPeriodPresets().lastMonth, client = null } = route.params ?? {};
  const { membership, appRole } = useActiveRole();
  const audience = appRole === 'dispatcher' ? 'dispatcher' : 'client';
  const distanceUnit = useDistanceUnit();
  const { sharing } = useServices();
  const exportTransfers = useCallable('exportTransfers');
  const form = useAppForm({
    schema: formSchema,
    defaultValues: { ...period, client, driver: null },
    onSubmit: async (values) => {
      const { periodStart, periodEnd } = values;
      const { csv } = await exportTransfers({
        logisticsOrgId: membership.logisticsOrgId,
        audience,
        clientOrgId:
          audience === 'client' ? membership.organizationId : (values.client?.id ?? null),
        driverId: values.driver?.id ?? null,
        periodStart,
        periodEnd,
        decimalSeparator: getDecimalSeparator(),
        distanceUnit,
      });
      await sharing.shareCsv(csv, `transfers-${periodStart}-to-${periodEnd}.csv`);
    },
  });

  return (
    <FormScreen title="Export transfers" form={form} submitLabel="Share CSV file" hasErrorSummary>
      {audience === 'dispatcher' &&
        (['client', 'driver'] as const).map((kind) => (
          <Controller
            key={kind}
            control={form.control}
            name={kind}
            rules={{ onChange: () => form.clearErrors('root') }}
            render={({ field }) => (
              <CounterpartyField kind={kind} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      <FormProvider {...form}>
        <PeriodFields />
      </FormProvider>
      <Notice
        color="accent"
        icon="information-circle"
        title="For Excel or your accountant"
        message={CONTENT_MESSAGES[audience]}
      />
    </FormScreen>
  );
}
