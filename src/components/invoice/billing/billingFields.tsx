import { Controller, useWatch } from 'react-hook-form';
import { BILLING_COUNTRY_NAMES } from '@/domain';
import {
  EmailField,
  FormTextField,
  ListCard,
  Section,
  SelectField,
  SwitchRow,
  Text,
  toOptions,
} from '@/src/components/ui';
import type { BillingForm } from './useBillingForm';

const COUNTRY_OPTIONS = toOptions(BILLING_COUNTRY_NAMES);

function UnitLabel({ unit }: { unit: string }) {
  return (
    <Text variant="label" color="textMuted">
      {unit}
    </Text>
  );
}

interface PartyFieldsProps {
  form: BillingForm;
  organizationName: string;
  emailHint: string;
}

export function PartyFields({ form, organizationName, emailHint }: PartyFieldsProps) {
  return (
    <Section title="On the invoice">
      <FormTextField
        form={form}
        name="legalName"
        nextName="address"
        label="Legal name"
        placeholder={organizationName}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="address"
        label="Billing address"
        placeholder="Street, postcode and town"
      />
      <Controller
        control={form.control}
        name="countryCode"
        render={({ field, fieldState }) => (
          <SelectField
            label="Country"
            icon="globe-outline"
            options={COUNTRY_OPTIONS}
            value={field.value ?? ''}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        form={form}
        name="taxId"
        nextName="email"
        label="VAT number"
        placeholder="With its country prefix"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField
        form={form}
        name="email"
        Field={EmailField}
        label="Billing email"
        hint={emailHint}
      />
    </Section>
  );
}

export function VatRateField({ form, hint }: { form: BillingForm; hint: string }) {
  return (
    <FormTextField
      form={form}
      name="vatRatePercent"
      label="VAT rate"
      inputMode="decimal"
      hint={hint}
      trailing={<UnitLabel unit="%" />}
    />
  );
}

/** The reverse charge switch, and the rate that applies while it is off. */
export function VatFields({ form, rateHint }: { form: BillingForm; rateHint: string }) {
  const isReverseCharge = useWatch({ control: form.control, name: 'isReverseCharge' }) ?? false;
  return (
    <>
      <ListCard>
        <SwitchRow
          title="Reverse charge"
          subtitle="For a business in another EU country. The invoice adds no VAT."
          isOn={isReverseCharge}
          onChange={(isOn) => form.setValue('isReverseCharge', isOn, { shouldDirty: true })}
        />
      </ListCard>
      {!isReverseCharge && <VatRateField form={form} hint={rateHint} />}
    </>
  );
}

export function PaymentTermField({ form, hint }: { form: BillingForm; hint: string }) {
  return (
    <FormTextField
      form={form}
      name="paymentTermDays"
      label="Days to pay"
      inputMode="numeric"
      hint={hint}
      trailing={<UnitLabel unit="days" />}
    />
  );
}
