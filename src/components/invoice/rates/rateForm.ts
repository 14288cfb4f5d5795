import { z } from 'zod';
import {
  createAmountTextSchema,
  formatMoney,
  ratesSchema,
  toAmountText,
  type Rates,
} from '@/domain';

const AMOUNT_FIELDS = [
  'baseCents',
  'perKmCents',
  'minimumCents',
  'waitingPerHourCents',
  'wastedTripCents',
] as const;
type AmountField = (typeof AMOUNT_FIELDS)[number];

export const RATE_LABELS = {
  baseCents: 'Base',
  perKmCents: 'Per km',
  minimumCents: 'Minimum',
  waitingPerHourCents: 'Waiting per hour',
  wastedTripCents: 'Wasted trip',
  graceMinutes: 'Free minutes',
};

const DEFAULT_GRACE_MINUTES = 15;

function mapAmountFields<Value>(getValue: (field: AmountField) => Value) {
  const entries = AMOUNT_FIELDS.map((field) => [field, getValue(field)]);
  return Object.fromEntries(entries) as Record<AmountField, Value>;
}

/** A blank field counts as 0. */
const blankAsZeroSchema = z.string().transform((text) => text.trim() || '0');

export function createRateFormSchema(currency: string) {
  const { shape } = ratesSchema;
  return z
    .object({
      ...mapAmountFields((field) =>
        blankAsZeroSchema.pipe(createAmountTextSchema(currency)).pipe(shape[field]),
      ),
      graceMinutes: blankAsZeroSchema
        .pipe(z.string().regex(/^\d{1,9}$/, 'Enter whole minutes, like 15.'))
        .transform(Number)
        .pipe(shape.graceMinutes),
      currency: shape.currency,
      isRebillingExpenses: shape.isRebillingExpenses,
    })
    .refine((rates) => rates.baseCents + rates.perKmCents + rates.minimumCents > 0, {
      when: ({ issues }) => issues.length === 0,
      path: ['baseCents'],
      message: 'Enter a base, a rate per km or a minimum.',
    });
}

export function toRateFormValues(rates: Rates | null, defaultCurrency: string) {
  return {
    ...mapAmountFields((field) => (rates?.[field] ? toAmountText(rates[field]) : '')),
    graceMinutes: String(rates?.graceMinutes ?? DEFAULT_GRACE_MINUTES),
    currency: rates?.currency ?? defaultCurrency,
    isRebillingExpenses: rates?.isRebillingExpenses ?? false,
  };
}

export function describeRates(rates: Rates): Record<string, string> {
  const amounts = AMOUNT_FIELDS.map((field) => [
    RATE_LABELS[field],
    formatMoney(rates[field], rates.currency),
  ]);
  return {
    ...(Object.fromEntries(amounts) as Record<string, string>),
    [RATE_LABELS.graceMinutes]: String(rates.graceMinutes),
    Expenses: rates.isRebillingExpenses ? 'Rebilled' : 'Not rebilled',
  };
}
