import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { z } from 'zod';
import {
  createTextSchema,
  DAY_MS,
  DEFAULT_PICKUP_TIME,
  formatCount,
  IMPORT_FIELD_LABELS,
  MAX_NOTE_LENGTH,
  type ImportCorrection,
  type ImportField,
  type RowProblem,
} from '@/domain';
import { DateTimeField, FormSheet, FormTextField, Text, useAppForm } from '@/src/components/ui';
import { fromLocalTime, toCalendarDate, toLocalTime } from '@/src/formatting/dates';

export interface RowFix {
  title: string;
  field: ImportField;
  problem: RowProblem;
  /** How many other rows have the same value, and get the same correction. */
  otherRowCount: number;
  /** Closes the sheet once the preview has the correction. */
  onSubmit: (value: ImportCorrection['value']) => Promise<void>;
  onClose: () => void;
}

const fixFormSchema = z.object({ text: createTextSchema(MAX_NOTE_LENGTH) });

/** A time is sent as local text, which the server reads in its stop's time zone. */
export function FixRowSheet({ title, field, problem, otherRowCount, onSubmit, onClose }: RowFix) {
  const isTime = field === 'earliestPickup' || field === 'deadline';
  const [tomorrow] = useState(
    () => `${toCalendarDate(Date.now() + DAY_MS)}T${DEFAULT_PICKUP_TIME}`,
  );
  const form = useAppForm({
    schema: fixFormSchema,
    defaultValues: { text: isTime ? tomorrow : problem.text },
    onSubmit: ({ text }) => onSubmit(text),
  });
  const label = IMPORT_FIELD_LABELS[field];

  return (
    <FormSheet form={form} title={title} submitLabel="Fix this row" onClose={onClose}>
      <Text variant="label" color="warning">
        {problem.message}
      </Text>
      {isTime ? (
        <Controller
          control={form.control}
          name="text"
          render={({ field: { value, onChange } }) => (
            <DateTimeField
              label={label}
              mode="datetime"
              value={fromLocalTime(value)}
              onChange={(timestamp) => onChange(toLocalTime(timestamp))}
            />
          )}
        />
      ) : (
        <FormTextField
          form={form}
          name="text"
          label={label}
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={form.submit}
        />
      )}
      {otherRowCount > 0 && (
        <Text variant="label" color="textMuted">
          This also fixes {formatCount(otherRowCount, 'other row')} with the same value.
        </Text>
      )}
    </FormSheet>
  );
}
