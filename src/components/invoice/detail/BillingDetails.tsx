import { View } from 'react-native';
import type { Invoice, InvoiceParty } from '@/domain';
import { Card, DetailRow, Divider, Section, Text } from '@/src/components/ui';
import { formatDate } from '@/src/formatting/dates';

function PartyBlock({ label, party }: { label: string; party: InvoiceParty }) {
  return (
    <View accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong">{party.billingName ?? party.name}</Text>
      <Text variant="label" color="textSecondary">
        {party.address ?? 'No address given'}
      </Text>
      <Text variant="label" color="textSecondary">
        {party.taxId ? `Tax ID ${party.taxId}` : 'No tax ID given'}
      </Text>
    </View>
  );
}

export function BillingDetails({ invoice }: { invoice: Invoice }) {
  const { createdAt, issuedAt, paidAt } = invoice;
  return (
    <Section title="Billing details">
      <Card>
        <PartyBlock label="From" party={invoice.driver} />
        <Divider />
        <PartyBlock label="Bill to" party={invoice.company} />
        <Divider />
        <DetailRow
          label={issuedAt === null ? 'Drafted on' : 'Issued on'}
          value={formatDate(issuedAt ?? createdAt)}
        />
        {paidAt !== null && <DetailRow label="Paid on" value={formatDate(paidAt)} />}
      </Card>
    </Section>
  );
}
