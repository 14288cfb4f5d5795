import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMoney, getDueCents, type Invoice } from '@/domain';
import { Text } from '@/src/components/ui';
import { formatDay, formatPeriod, fromCalendarDate } from '@/src/formatting/dates';
import { getStatusPill, useToday } from './invoiceHooks';

/** Returns `null` unless `invoice` is an unpaid client invoice that is not overdue. */
function describeDueDate(invoice: Invoice, today: string): string | null {
  if (invoice.kind === 'driver' || invoice.status !== 'issued' || !invoice.dueDate) return null;
  return invoice.dueDate < today ? null : `Due ${formatDay(fromCalendarDate(invoice.dueDate))}`;
}

interface InvoiceRowProps {
  invoice: Invoice;
  title: string;
  subtitle: string;
  leading: ReactNode;
}

export function InvoiceRow({ invoice, title, subtitle, leading }: InvoiceRowProps) {
  const navigation = useNavigation();
  const { id: invoiceId, kind, invoiceNumber } = invoice;
  const today = useToday();
  const { label, color } = getStatusPill(invoice, today);
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('InvoiceDetail', { kind, invoiceId })}
      className="min-h-14 flex-row items-center gap-3 border-b border-divider py-2 active:opacity-70"
    >
      {leading}
      <View className="flex-1">
        <Text variant="labelStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {invoiceNumber ? `${invoiceNumber} · ${subtitle}` : subtitle}
        </Text>
        {invoice.status === 'issued' && invoice.creditNotes.length > 0 && (
          <Text variant="captionStrong" color="textSecondary">
            {`${formatMoney(getDueCents(invoice), invoice.currency)} left to pay`}
          </Text>
        )}
      </View>
      <View className="items-end">
        <Text variant="labelStrong">{formatMoney(invoice.totalCents, invoice.currency)}</Text>
        <Text variant="captionStrong" color={color}>
          {describeDueDate(invoice, today) ?? label}
        </Text>
      </View>
    </Pressable>
  );
}

/** `December 2026`, or `Credit note`. */
export function describeInvoicePeriod(invoice: Invoice): string {
  return invoice.credit ? 'Credit note' : formatPeriod(invoice);
}
