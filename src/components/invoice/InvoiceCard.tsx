import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatCount, formatMoney, type Invoice } from '@/domain';
import { Card, Divider, Text } from '@/src/components/ui';
import { InvoiceStatusChip } from './InvoiceStatusChip';

interface InvoiceCardProps {
  invoice: Invoice;
  title: string;
  subtitle: string;
}

function describeLines({ lines, missionIds }: Invoice): string {
  const expenseCount = lines.length - missionIds.length;
  const parts = [
    missionIds.length > 0 && formatCount(missionIds.length, 'mission'),
    expenseCount > 0 && formatCount(expenseCount, 'expense'),
  ];
  return parts.filter(Boolean).join(' · ');
}

export function InvoiceCard({ invoice, title, subtitle }: InvoiceCardProps) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })}>
      <View>
        <View className="flex-row items-start gap-3">
          <Text variant="bodyStrong" className="flex-1" numberOfLines={2}>
            {title}
          </Text>
          <InvoiceStatusChip status={invoice.status} />
        </View>
        <Text variant="label" color="textMuted" numberOfLines={2}>
          {invoice.invoiceNumber ? `${invoice.invoiceNumber} · ${subtitle}` : subtitle}
        </Text>
      </View>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="label" color="textSecondary">
          {describeLines(invoice)}
        </Text>
        <Text variant="heading">{formatMoney(invoice.totalCents, invoice.currency)}</Text>
      </View>
    </Card>
  );
}
