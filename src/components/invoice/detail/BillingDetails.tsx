import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  BILLING_COUNTRY_NAMES,
  formatIban,
  formatTaxId,
  getInvoiceParties,
  getLegalName,
  type Invoice,
  type InvoiceParty,
} from '@/domain';
import { Button, Card, DetailRow, Divider, Section, Text } from '@/src/components/ui';
import { formatDate, formatPeriod } from '@/src/formatting/dates';
import { DriverVatSheet } from '../billing/DriverVatSheet';

function PartyBlock({ label, party }: { label: string; party: InvoiceParty }) {
  const { address, countryCode, taxId, email } = party;
  const details = [
    address ?? 'No address given',
    countryCode && BILLING_COUNTRY_NAMES[countryCode],
    taxId ? formatTaxId(taxId) : 'No tax ID given',
    email,
  ];
  return (
    <View accessible>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="bodyStrong">{getLegalName(party)}</Text>
      <Text variant="label" color="textSecondary">
        {details.filter(Boolean).join('\n')}
      </Text>
    </View>
  );
}

function EditBillingButton({ draft }: { draft: Invoice }) {
  const navigation = useNavigation();
  const [isEditingVat, setIsEditingVat] = useState(false);

  if (draft.kind === 'client') {
    return (
      <Button
        label="Client’s billing details"
        variant="secondary"
        size="small"
        onPress={() =>
          navigation.navigate('BillingSettings', { organizationId: draft.clientOrgId })
        }
      />
    );
  }
  return (
    <>
      <Button
        label="Driver’s VAT"
        variant="secondary"
        size="small"
        onPress={() => setIsEditingVat(true)}
      />
      {isEditingVat && <DriverVatSheet draft={draft} onClose={() => setIsEditingVat(false)} />}
    </>
  );
}

export function BillingDetails({ invoice }: { invoice: Invoice }) {
  const { credit, createdAt, issuedAt, paidAt } = invoice;
  const { seller, buyer } = getInvoiceParties(invoice);
  const clientInvoice = invoice.kind === 'client' && !credit ? invoice : undefined;
  return (
    <Section title="Billing details">
      <Card>
        <PartyBlock label="From" party={seller} />
        <Divider />
        <PartyBlock label="Bill to" party={buyer} />
        <Divider />
        <DetailRow label="Period" value={credit ? null : formatPeriod(invoice)} />
        <DetailRow
          label={issuedAt === null ? 'Drafted on' : 'Issued on'}
          value={formatDate(issuedAt ?? createdAt)}
        />
        <DetailRow label="IBAN" value={clientInvoice?.iban && formatIban(clientInvoice.iban)} />
        {clientInvoice?.remindedAt ? (
          <DetailRow label="Last reminder" value={formatDate(clientInvoice.remindedAt)} />
        ) : null}
        {paidAt !== null && (
          <DetailRow label={credit ? 'Refunded on' : 'Paid on'} value={formatDate(paidAt)} />
        )}
        {invoice.status === 'draft' && <EditBillingButton draft={invoice} />}
      </Card>
    </Section>
  );
}
