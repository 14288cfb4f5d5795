import { View } from 'react-native';
import { countCalendarDays, formatCount, formatMoney, getDueCents, type Invoice } from '@/domain';
import { GradientFill, Pill, Text, type TextVariant } from '@/src/components/ui';
import { formatDay, formatPeriod, fromCalendarDate, toCalendarDate } from '@/src/formatting/dates';
import { gradients } from '@/src/theme/colors';
import { getStatusPill, useToday } from '../invoiceHooks';

/** Returns the largest size at which `total` fits beside the status on a small phone. */
function getTotalVariant(total: string): TextVariant {
  if (total.length <= 9) return 'amount';
  return total.length <= 12 ? 'display' : 'title';
}

function describeDaysLeft(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount > 0
    ? `in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} late`;
}

function Dot({ className }: { className: string }) {
  return <View className={`h-2.5 w-2.5 rounded-full ${className}`} />;
}

interface DueTimelineProps {
  issuedAt: number;
  dueDate: string;
  today: string;
}

/** Draws the days from issue to the due date, and the days since then, to scale. */
function DueTimeline({ issuedAt, dueDate, today }: DueTimelineProps) {
  const termDayCount = Math.max(countCalendarDays(toCalendarDate(issuedAt), dueDate), 1);
  const daysLeft = countCalendarDays(today, dueDate);
  const isLate = daysLeft < 0;
  const elapsedDayCount = Math.max(termDayCount - Math.max(daysLeft, 0), 0);
  return (
    <>
      <View aria-hidden className="flex-row items-center py-1">
        <Dot className="bg-accent" />
        <View className="h-[3px] bg-accent" style={{ flex: elapsedDayCount }} />
        {!isLate && <View className="h-[3px] bg-borderStrong" style={{ flex: daysLeft }} />}
        <Dot className="bg-text" />
        {isLate && <View className="h-[3px] bg-danger" style={{ flex: -daysLeft }} />}
        {isLate && <Dot className="bg-danger" />}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="textSecondary">{`Issued ${formatDay(issuedAt)}`}</Text>
        <Text variant="labelStrong">
          {`Due ${formatDay(fromCalendarDate(dueDate))} · `}
          <Text variant="labelStrong" color={isLate ? 'danger' : 'textSecondary'}>
            {describeDaysLeft(daysLeft)}
          </Text>
        </Text>
      </View>
    </>
  );
}

function describeInvoice(invoice: Invoice): string {
  if (invoice.credit) return `Credits ${invoice.credit.invoiceNumber} · ${invoice.credit.reason}`;
  const period = formatPeriod(invoice);
  return invoice.paidAt === null ? period : `${period} · Paid ${formatDay(invoice.paidAt)}`;
}

export function TotalCard({ invoice }: { invoice: Invoice }) {
  const today = useToday();
  const { status, issuedAt, creditNotes, totalCents, currency } = invoice;
  const total = formatMoney(totalCents, currency);
  const isUnpaid = status === 'issued';
  const dueDate = invoice.kind === 'client' && isUnpaid ? invoice.dueDate : null;

  return (
    <View accessible className="gap-2 overflow-hidden rounded-tile border border-heroBorder p-4">
      <GradientFill colors={gradients.hero} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant={getTotalVariant(total)}>{total}</Text>
        <Pill {...getStatusPill(invoice, today)} />
      </View>
      {isUnpaid && creditNotes.length > 0 && (
        <Text variant="labelStrong">{`${formatMoney(getDueCents(invoice), currency)} left to pay`}</Text>
      )}
      {dueDate && issuedAt ? (
        <DueTimeline issuedAt={issuedAt} dueDate={dueDate} today={today} />
      ) : (
        <Text variant="label" color="textSecondary">
          {describeInvoice(invoice)}
        </Text>
      )}
    </View>
  );
}
