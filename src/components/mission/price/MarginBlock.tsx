import { View } from 'react-native';
import { formatMoneyShort, getMarginPercent, type Mission } from '@/domain';
import { Text } from '@/src/components/ui';
import { useTransferCharge } from './priceHooks';

interface MarginRowProps {
  label?: string;
  priceCents: number;
  priceCurrency: string;
  feeCents: number;
  feeCurrency: string;
}

/** Amounts in different currencies have no margin, since nothing is ever converted. */
export function MarginRow(props: MarginRowProps) {
  const { label = 'Margin', priceCents, priceCurrency, feeCents, feeCurrency } = props;
  const marginCents = priceCents - feeCents;
  const percent = getMarginPercent(priceCents, feeCents);
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      {priceCurrency === feeCurrency ? (
        <Text variant="labelStrong" color={marginCents < 0 ? 'danger' : 'success'}>
          {formatMoneyShort(marginCents, priceCurrency)}
          {percent !== null && marginCents >= 0 && ` · ${percent}%`}
        </Text>
      ) : (
        <Text variant="label" color="textMuted">
          Two currencies
        </Text>
      )}
    </View>
  );
}

function SplitBar({ priceCents, feeCents }: { priceCents: number; feeCents: number }) {
  const isLoss = feeCents > priceCents;
  return (
    <View className="h-2 flex-row gap-0.5 overflow-hidden rounded-full bg-raised" aria-hidden>
      <View className={isLoss ? 'bg-danger' : 'bg-chartCost'} style={{ flexGrow: feeCents }} />
      {feeCents < priceCents && (
        <View className="bg-success" style={{ flexGrow: priceCents - feeCents }} />
      )}
    </View>
  );
}

interface MarginBlockProps {
  mission: Mission;
  /** `null` while the fee field holds no valid amount. */
  feeCents: number | null;
}

/** For dispatchers, beside a fee field. It renders nothing for a mission without a price. */
export function MarginBlock({ mission, feeCents }: MarginBlockProps) {
  const charge = useTransferCharge(mission).data;
  if (!charge) return null;

  const { amountCents: priceCents, currency } = charge;
  return (
    <View className="flex-1 justify-center gap-1.5">
      <View accessible className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" color="textMuted">
          Client price
        </Text>
        <Text variant="bodyStrong">{formatMoneyShort(priceCents, currency)}</Text>
      </View>
      {feeCents !== null && currency === mission.currency && (
        <SplitBar priceCents={priceCents} feeCents={feeCents} />
      )}
      {feeCents !== null && (
        <MarginRow
          priceCents={priceCents}
          priceCurrency={currency}
          feeCents={feeCents}
          feeCurrency={mission.currency}
        />
      )}
    </View>
  );
}
