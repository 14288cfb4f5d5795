import { useState } from 'react';
import { useController } from 'react-hook-form';
import type { OrganizationKind } from '@/domain';
import { CurrencySheet, PickerField, Section, Text } from '@/src/components/ui';
import type { OrganizationForm } from './OrganizationFields';
import { getTimeZoneCity } from './timeZones';
import { TimeZoneSheet } from './TimeZoneSheet';

const HINTS: Record<OrganizationKind, string> = {
  logistics: 'Emails and invoices use this time zone. New missions are priced in this currency.',
  client: 'Status emails show times in this zone.',
};

/** A client organization has no currency field, because its transport company sets the prices. */
export function RegionFields({ form, kind }: { form: OrganizationForm; kind: OrganizationKind }) {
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
        {HINTS[kind]}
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
