import { useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  formatDistance,
  formatMoney,
  getDistancePriceCents,
  type RateCard,
  type RateCardKey,
  type Rates,
} from '@/domain';
import {
  AmountField,
  Button,
  Card,
  CurrencySheet,
  DetailRow,
  FormScreen,
  FormTextField,
  ListCard,
  PickerField,
  Section,
  SwitchRow,
  Text,
  useAction,
  useEditForm,
  useOverlays,
} from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { createRateFormSchema, describeRates, RATE_LABELS, toRateFormValues } from './rateForm';

const EXAMPLE_DISTANCES_KM = [20, 150, 500];

function RateExamples({ rates }: { rates: Rates }) {
  const unit = useDistanceUnit();
  return (
    <Card>
      {EXAMPLE_DISTANCES_KM.map((distanceKm) => (
        <DetailRow
          key={distanceKm}
          label={`A transfer of ${formatDistance(distanceKm, unit)}`}
          value={formatMoney(getDistancePriceCents(rates, distanceKm), rates.currency)}
        />
      ))}
    </Card>
  );
}

function CurrencyField(props: { value: string; onChange: (currency: string) => void }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField label="Currency" text={props.value} onPress={() => setIsOpen(true)} />
      {isOpen && <CurrencySheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DeleteRateCardButton({ rateCard, message }: { rateCard: RateCard; message: string }) {
  const closeScreen = useCloseScreen();
  const { confirm, showSuccess } = useOverlays();
  const deleteRateCard = useCallable('deleteRateCard');
  const { run, isRunning } = useAction(async () => {
    const { kind, organizationId, revision: expectedRevision } = rateCard;
    const title = 'Remove these rates?';
    if (!(await confirm({ title, message, confirmLabel: 'Remove', isDestructive: true }))) return;
    await deleteRateCard({ kind, organizationId, expectedRevision });
    closeScreen();
    showSuccess('Rates removed');
  });
  return <Button label="Remove these rates" variant="danger" isLoading={isRunning} onPress={run} />;
}

interface RateCardFormProps {
  cardKey: RateCardKey;
  title: string;
  subtitle: string;
  rateCard: RateCard | null;
  /** The rates that apply while there is no `rateCard`. A new card starts from them. */
  fallbackRates: Rates | null;
  /** The company's currency, in which it pays every driver. */
  defaultCurrency: string;
}

export function RateCardForm(props: RateCardFormProps) {
  const { cardKey, title, subtitle, rateCard, fallbackRates, defaultCurrency } = props;
  const closeScreen = useCloseScreen();
  const { showSuccess } = useOverlays();
  const saveRateCard = useCallable('saveRateCard');
  const isForClients = cardKey.kind === 'client';
  const storedValues = toRateFormValues(rateCard ?? fallbackRates, defaultCurrency);
  const defaultValues = isForClients
    ? storedValues
    : { ...storedValues, currency: defaultCurrency };
  const [currency, setCurrency] = useState(defaultValues.currency);
  const schema = createRateFormSchema(currency);
  const form = useEditForm({
    schema,
    document: rateCard ?? undefined,
    defaultValues,
    describeDocument: describeRates,
    onSubmit: async (rates, command) => {
      await saveRateCard({ ...cardKey, rates, ...command });
      closeScreen();
      showSuccess('Rates saved');
    },
  });
  const values = useWatch({ control: form.control });
  if (values.currency && values.currency !== currency) setCurrency(values.currency);
  const validRates = schema.safeParse(values).data;
  const isValid = validRates !== undefined;
  const { clearErrors } = form;
  // Typing validates only that field, but a rate per km also resolves the error under the base.
  useEffect(() => {
    if (isValid) clearErrors('baseCents');
  }, [isValid, clearErrors]);

  function renderAmountField(name: Exclude<keyof typeof RATE_LABELS, 'graceMinutes'>) {
    return (
      <View className="flex-1">
        <FormTextField
          form={form}
          name={name}
          Field={AmountField}
          size="regular"
          label={RATE_LABELS[name]}
        />
      </View>
    );
  }

  return (
    <FormScreen
      title={title}
      subtitle={subtitle}
      form={form}
      submitLabel="Save rates"
      hasErrorSummary
    >
      <Section title={`Transfer · ${currency}, before VAT`}>
        <View className="flex-row gap-3">
          {renderAmountField('baseCents')}
          {renderAmountField('perKmCents')}
        </View>
        <View className="flex-row gap-3">
          {renderAmountField('minimumCents')}
          {renderAmountField('wastedTripCents')}
        </View>
        <Text variant="label" color="textMuted" className="px-1">
          Distances are road estimates. New rates leave existing transfers as they are.
        </Text>
        {validRates && <RateExamples rates={validRates} />}
      </Section>
      <Section title="Waiting at each stop">
        <View className="flex-row gap-3">
          {renderAmountField('waitingPerHourCents')}
          <View className="flex-1">
            <FormTextField
              form={form}
              name="graceMinutes"
              label={RATE_LABELS.graceMinutes}
              inputMode="numeric"
            />
          </View>
        </View>
      </Section>
      {isForClients && (
        <Section title="Billing">
          <Controller
            control={form.control}
            name="isRebillingExpenses"
            render={({ field }) => (
              <ListCard>
                <SwitchRow
                  title="Rebill expenses"
                  subtitle="Fuel, tolls and parking, at cost"
                  isOn={field.value}
                  onChange={field.onChange}
                />
              </ListCard>
            )}
          />
          <Controller
            control={form.control}
            name="currency"
            render={({ field }) => <CurrencyField value={field.value} onChange={field.onChange} />}
          />
        </Section>
      )}
      {rateCard && (
        <DeleteRateCardButton
          rateCard={rateCard}
          message={
            fallbackRates
              ? 'New requests from this client will use your default prices.'
              : 'Existing transfers keep their amounts. For new ones, you enter them by hand.'
          }
        />
      )}
    </FormScreen>
  );
}
