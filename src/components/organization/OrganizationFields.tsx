import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import type { OrganizationDetails, organizationDetailsSchema, OrganizationKind } from '@/domain';
import {
  CurrencySheet,
  FormTextField,
  PhoneField,
  PickerField,
  Section,
  Text,
  TextField,
  type AppForm,
  type TextFieldProps,
} from '@/src/components/ui';
import { getTimeZoneCity } from './timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

type OrganizationForm = AppForm<z.input<typeof organizationDetailsSchema>, OrganizationDetails>;

export const EMPTY_ORGANIZATION_FIELDS = { name: '', phone: '', address: '', taxId: '' };

const REGION_HINTS: Record<OrganizationKind, string> = {
  logistics: 'Emails and invoices use this time zone. New missions are priced in this currency.',
  client: 'Status emails show times in this zone.',
};

/** A client organization has no currency field, because its transport company sets the prices. */
function RegionFields({ form, kind }: { form: OrganizationForm; kind: OrganizationKind }) {
  const timeZone = useController({ control: form.control, name: 'timeZone' });
  const currency = useController({ control: form.control, name: 'defaultCurrency' });
  const [openSheet, setOpenSheet] = useState<'timeZone' | 'currency' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title="Region">
      <PickerField
        label="Time zone"
        icon="time-outline"
        text={getTimeZoneCity(timeZone.field.value)}
        error={timeZone.fieldState.error?.message}
        onPress={() => setOpenSheet('timeZone')}
      />
      {kind === 'logistics' && (
        <PickerField
          label="Currency"
          icon="cash-outline"
          text={currency.field.value}
          error={currency.fieldState.error?.message}
          onPress={() => setOpenSheet('currency')}
        />
      )}
      <Text variant="label" color="textMuted">
        {REGION_HINTS[kind]}
      </Text>
      {openSheet === 'timeZone' && (
        <TimeZoneSheet
          value={timeZone.field.value}
          onChange={timeZone.field.onChange}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'currency' && (
        <CurrencySheet
          value={currency.field.value}
          onChange={currency.field.onChange}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}

export function TaxIdField(props: TextFieldProps) {
  return (
    <TextField
      icon="document-text-outline"
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
}

interface OrganizationFieldsProps {
  form: OrganizationForm;
  kind: OrganizationKind;
  /** Shown under the name, before the optional fields. */
  children?: ReactNode;
}

export function OrganizationFields({ form, kind, children }: OrganizationFieldsProps) {
  return (
    <>
      <FormTextField
        form={form}
        name="name"
        nextName="phone"
        label="Company name"
        icon="business-outline"
        autoCapitalize="words"
        autoComplete="organization"
      />
      {children}
      <FormTextField
        form={form}
        name="phone"
        nextName="address"
        label="Phone (optional)"
        hint={kind === 'logistics' ? 'The number your drivers call for help.' : undefined}
        Field={PhoneField}
      />
      <FormTextField
        form={form}
        name="address"
        nextName="taxId"
        label="Address (optional)"
        icon="location-outline"
        autoComplete="street-address"
      />
      <FormTextField form={form} name="taxId" label="VAT or tax ID (optional)" Field={TaxIdField} />
      <RegionFields form={form} kind={kind} />
    </>
  );
}
