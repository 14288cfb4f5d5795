import { useEffect } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { InvoicePeriod } from '@/domain';
import { ChipGroup, DateTimeField, Section, toOptions } from '@/src/components/ui';
import { fromCalendarDate, toCalendarDate } from '@/src/formatting/dates';
import { getPeriodPresets, PERIOD_PRESET_LABELS } from './periodPresets';

const PRESET_OPTIONS = toOptions(PERIOD_PRESET_LABELS);

/** Edits `periodStart` and `periodEnd` of the form that a surrounding `FormProvider` holds. */
export function PeriodFields() {
  const { control, clearErrors } = useFormContext<InvoicePeriod>();
  const start = useController({ control, name: 'periodStart', rules: { deps: 'periodEnd' } });
  const end = useController({ control, name: 'periodEnd' });
  const presets = getPeriodPresets();
  const selectedOption = PRESET_OPTIONS.find(({ value }) => {
    const { periodStart, periodEnd } = presets[value];
    return periodStart === start.field.value && periodEnd === end.field.value;
  });

  // A refusal such as "Nothing to invoice" was about the previous dates.
  useEffect(() => clearErrors('root'), [clearErrors, start.field.value, end.field.value]);

  return (
    <Section title="Period">
      <ChipGroup
        label="Period"
        options={PRESET_OPTIONS}
        value={selectedOption?.value ?? null}
        onChange={(preset) => {
          start.field.onChange(presets[preset].periodStart);
          end.field.onChange(presets[preset].periodEnd);
        }}
      />
      <DateTimeField
        label="First day"
        mode="date"
        value={fromCalendarDate(start.field.value)}
        onChange={(timestamp) => start.field.onChange(toCalendarDate(timestamp))}
      />
      <DateTimeField
        label="Last day"
        mode="date"
        value={fromCalendarDate(end.field.value)}
        error={end.fieldState.error?.message}
        onChange={(timestamp) => end.field.onChange(toCalendarDate(timestamp))}
      />
    </Section>
  );
}
