import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { z } from 'zod';
import type {
  DistanceUnit,
  Organization,
  OrganizationDetails,
  organizationDetailsSchema,
  OrganizationKind,
} from '@/domain';
import {
  CurrencySheet,
  FormTextField,
  PhoneField,
  PickerField,
  Section,
  SegmentedControl,
  Text,
  TextField,
  toOptions,
  type AppForm,
  type DocumentDescription,
  type TextFieldProps,
} from '@/src/components/ui';
import { getTimeZoneCity } from './timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

type OrganizationForm = AppForm<z.input<typeof organizationDetailsSchema>, OrganizationDetails>;

export const EMPTY_ORGANIZATION_FIELDS = { name: '', phone: '', address: '', taxId: '' };

const DISTANCE_UNIT_LABELS: Record<DistanceUnit, string> = { km: 'Kilometres', mi: 'Miles' };

export function describeOrganization(organization: Organization): DocumentDescription {
  return {
    'Company name': organization.name,
    Phone: organization.phone,
    Address: organization.address,
    'VAT or tax ID': organization.taxId,
    'Time zone': getTimeZoneCity(organization.timeZone),
    Currency: organization.defaultCurrency,
    'Distance unit': DISTANCE_UNIT_LABELS[organization.distanceUnit],
  };
}

const REGION_HINTS: Record<OrganizationKind, string> = {
  logistics:
    'Invoices use this time zone, and new missions this currency. Your team reads distances in this unit.',
  client: 'Members read distances in this unit. A stop’s times are always in its own time zone.',
};

/** A client organization has no currency field, because its transport company sets the prices. */
function RegionFields({ form, kind }: { form: OrganizationForm; kind: OrganizationKind }) {
  const timeZone = useController({ control: form.control, name: 'timeZone' });
  const currency = useController({ control: form.control, name: 'defaultCurrency' });
  const distanceUnit = useController({ control: form.control, name: 'distanceUnit' });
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
      <SegmentedControl
        label="Distance unit"
        options={toOptions(DISTANCE_UNIT_LABELS)}
        value={distanceUnit.field.value ?? 'km'}
        onChange={distanceUnit.field.onChange}
      />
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
