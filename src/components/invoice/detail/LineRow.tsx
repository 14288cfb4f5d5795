import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  formatMoney,
  getLineTitle,
  type ExpenseLine,
  type Invoice,
  type InvoiceLine,
} from '@/domain';
import { Thumbnail } from '@/src/components/inspection/photos/Thumbnail';
import { EXPENSE_ICONS } from '@/src/components/mission/ExpenseList';
import { IconTile, ListRow, Text } from '@/src/components/ui';
import { formatDay, fromCalendarDate } from '@/src/formatting/dates';
import { useInvoiceRole } from './useInvoiceRole';

function ReceiptImage({ invoice, line }: { invoice: Invoice; line: ExpenseLine }) {
  const { receiptPhotoId: id, missionId, category } = line;
  if (useInvoiceRole(invoice) === null) return <IconTile icon={EXPENSE_ICONS[category]} />;
  // Assuming `uploaded` avoids one read per row. A missing file shows a placeholder.
  return (
    <View aria-hidden>
      <Thumbnail className="h-10 w-10" photo={{ id, missionId, uploadState: 'uploaded' }} />
    </View>
  );
}

interface LineRowProps {
  invoice: Invoice;
  line: InvoiceLine;
  /** Hints at what a press does. */
  actionIcon?: ReactNode;
  onPress: () => void;
}

export function LineRow({ invoice, line, actionIcon, onPress }: LineRowProps) {
  const isFee = line.kind === 'fee';
  return (
    <ListRow
      title={getLineTitle(line)}
      subtitle={`${formatDay(fromCalendarDate(line.date))} · ${isFee ? line.plate : line.routeName}`}
      leading={!isFee && <ReceiptImage invoice={invoice} line={line} />}
      onPress={onPress}
      trailing={
        <View className="flex-row items-center gap-1.5">
          <View className="items-end">
            <Text variant="bodyStrong">{formatMoney(line.amountCents, invoice.currency)}</Text>
            {isFee && line.correction && (
              <Text variant="captionStrong" color="warning">
                Corrected
              </Text>
            )}
          </View>
          {actionIcon}
        </View>
      }
    />
  );
}
