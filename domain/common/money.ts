import { z } from 'zod';

/** The supported currencies. Each has 100 minor units, so amounts are stored as integer cents. */
export const CURRENCY_NAMES = {
  EUR: 'Euro',
  GBP: 'Pound sterling',
  CHF: 'Swiss franc',
  PLN: 'Polish złoty',
  CZK: 'Czech koruna',
  DKK: 'Danish krone',
  SEK: 'Swedish krona',
  NOK: 'Norwegian krone',
  HUF: 'Hungarian forint',
  RON: 'Romanian leu',
  TRY: 'Turkish lira',
  MAD: 'Moroccan dirham',
  AED: 'UAE dirham',
  ZAR: 'South African rand',
  USD: 'US dollar',
  CAD: 'Canadian dollar',
  MXN: 'Mexican peso',
  BRL: 'Brazilian real',
  AUD: 'Australian dollar',
  NZD: 'New Zealand dollar',
};

export const currencySchema = z.string().regex(/^[A-Z]{3}$/, 'Choose a currency.');

interface Money {
  amountCents: number;
  currency: string;
}

/** Returns one total for each currency, in order of first appearance. */
export function sumByCurrency(amounts: readonly Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { amountCents, currency } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountCents);
  }
  return Array.from(totals, ([currency, amountCents]) => ({ amountCents, currency }));
}

/** Formats with two decimals, in the device's locale unless `locale` is given. */
export function formatMoney(amountCents: number, currency: string, locale?: string): string {
  return (amountCents / 100).toLocaleString(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: 2,
  });
}

/** Like `formatMoney`, without the decimals of a whole amount: `€150`. */
export function formatMoneyShort(amountCents: number, currency: string): string {
  if (amountCents % 100 !== 0) return formatMoney(amountCents, currency);
  return (amountCents / 100).toLocaleString(undefined, {
    style: 'currency',
    currency,
    minimumFractionDigits: 0,
  });
}

/** Formats an amount as the text of an input field, which `parseAmountCents` reads back. */
export function toAmountText(amountCents: number): string {
  return (amountCents / 100).toFixed(2);
}
