import { View } from 'react-native';
import {
  formatDistance,
  formatMoney,
  getQuote,
  getPricedDistanceKm,
  type Coordinates,
  type Mission,
} from '@/domain';
import { Button, IconTile, Notice, Text } from '@/src/components/ui';
import { useCallableQuery } from '@/src/hooks/data/useCallableQuery';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { useTransferCharge } from './priceHooks';

interface PriceCardProps {
  priceCents: number;
  currency: string;
  distanceKm: number;
  /** The stored price of an edited request. It is shown if it differs from `priceCents`. */
  previousPriceCents?: number;
}

function PriceCard({
  priceCents,
  currency,
  distanceKm,
  previousPriceCents = priceCents,
}: PriceCardProps) {
  const distance = formatDistance(distanceKm, useDistanceUnit());
  return (
    <View
      accessible
      className="flex-row items-center gap-3 rounded-tile border border-border bg-card p-3"
    >
      <IconTile icon="pricetag" color="success" />
      <View className="flex-1">
        <Text variant="labelStrong">Price before VAT</Text>
        <Text variant="caption" color="textMuted">
          For an estimated {distance}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="heading">{formatMoney(priceCents, currency)}</Text>
        {previousPriceCents !== priceCents && (
          <Text variant="captionStrong" color="warning">
            Was {formatMoney(previousPriceCents, currency)}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Route {
  pickup: Coordinates | null;
  drop: Coordinates | null;
}

/** The price of a new request. It renders nothing without both stops, or without a rate card. */
export function PricePreview({ clientOrgId, pickup, drop }: Route & { clientOrgId: string }) {
  const { data, error, retry } = useCallableQuery(
    'getClientRates',
    pickup && drop && { clientOrgId },
  );
  if (!pickup || !drop) return null;
  if (data?.rates) {
    return <PriceCard {...getQuote(data.rates, { pickup, drop })} currency={data.rates.currency} />;
  }
  if (data || !error) return null;
  return (
    <Notice color="warning" icon="pricetag" title="Couldn’t check the price">
      <Button label="Check again" variant="secondary" size="small" onPress={retry} />
    </Notice>
  );
}

/** The price of an edited request, at the rates that are stored with `mission`. */
export function EditedPricePreview({ mission, pickup, drop }: Route & { mission: Mission }) {
  const charge = useTransferCharge(mission).data;
  if (!charge?.rates || !pickup || !drop) return null;

  const distanceKm = getPricedDistanceKm({ pickup, drop });
  const priceCents =
    distanceKm === charge.distanceKm
      ? charge.amountCents
      : getQuote(charge.rates, { pickup, drop }).priceCents;
  return (
    <PriceCard
      priceCents={priceCents}
      currency={charge.currency}
      distanceKm={distanceKm}
      previousPriceCents={charge.amountCents}
    />
  );
}
