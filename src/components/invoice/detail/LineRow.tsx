import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { formatMoney, getLineId, getLineTitle, type Invoice, type InvoiceLine } from '@/domain';
import { EXPENSE_ICONS } from '@/src/components/mission/ExpenseList';
import { IconTile, Text } from '@/src/components/ui';
import { formatDay, fromCalendarDate } from '@/src/formatting/dates';

/** A client knows a transfer by its own order number. */
function describeLine(line: InvoiceLine, { kind, vatRatePercent }: Invoice): string | null {
  if (line.kind === 'manual') return !line.isTaxable && vatRatePercent > 0 ? 'No VAT' : null;

  const reference = kind === 'client' ? (line.clientReference ?? line.missionReference) : null;
  const day = formatDay(fromCalendarDate(line.date));
  const detail = getLineTitle(line) === line.routeName ? line.plate : line.routeName;
  return [reference, day, detail].filter(Boolean).join(' · ');
}

function getLineMark(line: InvoiceLine, { creditedLineIds }: Invoice): string | null {
  if (creditedLineIds.includes(getLineId(line))) return 'Credited';
  if (line.kind === 'manual') return null;
  if (line.kind === 'expense' && line.isReceiptMissing) return 'No receipt';
  // The title of a transfer that ended early already explains its amount.
  if (line.kind === 'fee' && line.feeKind === 'transfer' && line.outcome) return null;
  return line.correction && 'Corrected';
}

interface LineRowProps {
  invoice: Invoice;
  line: InvoiceLine;
  /** Hints at what a press does. */
  actionIcon?: ReactNode;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function LineRow({ invoice, line, actionIcon, isChecked, onPress }: LineRowProps) {
  const description = describeLine(line, invoice);
  const mark = getLineMark(line, invoice);
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className="min-h-12 flex-row items-center gap-3 border-b border-divider py-1.5 active:opacity-70"
    >
      {line.kind === 'expense' && (
        <IconTile icon={EXPENSE_ICONS[line.category]} color="textSecondary" />
      )}
      <View className="flex-1">
        <Text variant="labelStrong" numberOfLines={2}>
          {getLineTitle(line)}
        </Text>
        {description && (
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {description}
          </Text>
        )}
      </View>
      <View className="items-end">
        <Text variant="labelStrong">{formatMoney(line.amountCents, invoice.currency)}</Text>
        {mark && (
          <Text variant="captionStrong" color="warning">
            {mark}
          </Text>
        )}
      </View>
      {actionIcon}
    </Pressable>
  );
}
