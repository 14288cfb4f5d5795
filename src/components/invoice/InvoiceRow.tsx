import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMoney, type Invoice } from '@/domain';
import { Text } from '@/src/components/ui';
import { formatPeriod } from '@/src/formatting/dates';
import { getStatusPill, useToday } from './invoiceHooks';

interface InvoiceRowProps {
  invoice: Invoice;
  title: string;
  subtitle: string;
  leading: ReactNode;
}

export function InvoiceRow({ invoice, title, subtitle, leading }: InvoiceRowProps) {
  const navigation = useNavigation();
  const { id: invoiceId, kind, invoiceNumber } = invoice;
  const { label, color } = getStatusPill(invoice, useToday());
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('InvoiceDetail', { kind, invoiceId })}
      className="min-h-16 flex-row items-center gap-3 border-b border-divider py-2 active:opacity-70"
    >
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {invoiceNumber ? `${invoiceNumber} · ${subtitle}` : subtitle}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="bodyStrong">{formatMoney(invoice.totalCents, invoice.currency)}</Text>
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** `December 2026`, or `Credit note`. */
export function describeInvoicePeriod(invoice: Invoice): string {
  return invoice.credit ? 'Credit note' : formatPeriod(invoice);
}
