import { StackActions, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { formatMoney, getVatSummaryRows, type Invoice } from '@/domain';
import { Card, Divider, IconTile, ListCard, ListRow, Text } from '@/src/components/ui';

interface AmountRowProps {
  label: string;
  amount: string;
  variant: 'label' | 'heading';
}

function AmountRow({ label, amount, variant }: AmountRowProps) {
  const color = variant === 'heading' ? 'text' : 'textSecondary';
  return (
    <View accessible className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant={variant} color={color}>
        {label}
      </Text>
      <Text variant={variant} color={color}>
        {amount}
      </Text>
    </View>
  );
}

/** Links an invoice to its credit notes, and a credit note to its invoice. */
function CreditLinks({ invoice }: { invoice: Invoice }) {
  const navigation = useNavigation();
  const { kind, credit, creditNotes, currency } = invoice;
  if (!credit && creditNotes.length === 0) return null;

  function openInvoice(invoiceId: string) {
    navigation.dispatch(StackActions.push('InvoiceDetail', { kind, invoiceId }));
  }

  return (
    <ListCard>
      {credit && (
        <ListRow
          title={`Invoice ${credit.invoiceNumber}`}
          leading={<IconTile icon="receipt-outline" />}
          onPress={() => openInvoice(credit.invoiceId)}
        />
      )}
      {creditNotes.map(({ id, invoiceNumber, totalCents }) => (
        <ListRow
          key={id}
          title={`Credit note ${invoiceNumber}`}
          subtitle={formatMoney(totalCents, currency)}
          leading={<IconTile icon="arrow-undo-outline" color="violet" />}
          onPress={() => openInvoice(id)}
        />
      ))}
    </ListCard>
  );
}

export function InvoiceSummary({ invoice }: { invoice: Invoice }) {
  const formatAmount = (amountCents: number) => formatMoney(amountCents, invoice.currency);
  const rows = getVatSummaryRows(invoice, formatAmount);
  return (
    <>
      <Card>
        {rows.map(({ label, amountCents }) => (
          <AmountRow key={label} variant="label" label={label} amount={formatAmount(amountCents)} />
        ))}
        {rows.length > 0 && <Divider />}
        <AmountRow variant="heading" label="Total" amount={formatAmount(invoice.totalCents)} />
      </Card>
      <CreditLinks invoice={invoice} />
    </>
  );
}
