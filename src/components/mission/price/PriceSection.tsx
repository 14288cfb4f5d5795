import { useState } from 'react';
import { View } from 'react-native';
import {
  findById,
  formatCount,
  formatDistance,
  getBillingCurrency,
  getWaitingId,
  isMissionBillable,
  replaceById,
  type ClientCharge,
  type Mission,
  type MissionPrice,
} from '@/domain';
import { ListCard, ListRow, QueryBoundary, Section } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { combineResults, type QueryResult } from '@/src/hooks/data/QueryResult';
import { useActiveRole, useDistanceUnit, useSession } from '@/src/hooks/useSession';
import { queryMissionPrice } from '@/src/store/queries/missionQueries';
import { queryMissionCharges, queryMissionFees } from '@/src/store/queries/pricingQueries';
import { AmountRow, sumAmountCents, toAmount, TotalRow } from './AmountRow';
import { FeeSheet, PriceSheet, WaitingSheet } from './amountSheets';
import { MarginRow } from './MarginBlock';

/** A cancelled mission keeps its price, in case it is restored, but the client does not owe it. */
function listOwedCharges(mission: Mission, charges: readonly ClientCharge[]): ClientCharge[] {
  return charges.filter(({ kind }) => kind !== 'transfer' || mission.status !== 'cancelled');
}

function useDistanceText(charge: ClientCharge | undefined): string {
  const unit = useDistanceUnit();
  if (!charge?.distanceKm) return 'Before VAT';
  return `Estimated ${formatDistance(charge.distanceKm, unit)} · before VAT`;
}

function ClientPrice({ mission }: { mission: Mission }) {
  const charges = listOwedCharges(mission, useDocuments(queryMissionCharges(mission)).data ?? []);
  const price = findById(charges, mission.id);
  const waiting = findById(charges, getWaitingId(mission.id));
  const expenses = charges.filter(({ kind }) => kind === 'expense');
  const distanceText = useDistanceText(price);
  if (charges.length === 0) return null;

  return (
    <Section title="Price">
      <ListCard>
        {price && <AmountRow title="Transfer" subtitle={distanceText} amount={price} />}
        {waiting && <AmountRow title="Waiting" amount={waiting} />}
        {expenses[0] && (
          <AmountRow
            title="Rebilled expenses"
            subtitle={formatCount(expenses.length, 'receipt')}
            amount={{ ...expenses[0], correction: null, amountCents: sumAmountCents(expenses) }}
          />
        )}
        {charges.length > 1 && <TotalRow label="Total before VAT" amounts={charges} />}
      </ListCard>
    </Section>
  );
}

/** `driverId` is `null` for a dispatcher. Only they and the current driver read the mission's fee. */
function useMissionFees(mission: Mission, driverId: string | null): QueryResult<MissionPrice[]> {
  const canReadFee = driverId === null || driverId === mission.driverId;
  const listed = useDocuments(queryMissionFees(mission, driverId));
  const own = useDocuments(canReadFee ? queryMissionPrice(mission.id) : null);
  if (!canReadFee) return listed;
  const { data, ...result } = combineResults({ listed, own });
  return { ...result, data: data && replaceById(data.listed, mission.id, data.own[0] ?? null) };
}

const FEE_TITLES = { transfer: 'Fee', waiting: 'Waiting', ended_assignment: 'Ended assignment' };

function DriverPay({ mission }: { mission: Mission }) {
  const fees = useMissionFees(mission, useSession().user.id).data ?? [];
  if (fees.length === 0) return null;
  return (
    <Section title="Your pay">
      <ListCard>
        {[...fees]
          .sort((first, second) => first.id.localeCompare(second.id))
          .map((fee) => (
            <AmountRow key={fee.id} title={FEE_TITLES[fee.kind]} amount={toAmount(fee)} />
          ))}
        {fees.length > 1 && <TotalRow label="Total" amounts={fees.map(toAmount)} />}
      </ListCard>
    </Section>
  );
}

interface DispatcherAmountsProps {
  mission: Mission;
  charges: ClientCharge[];
  fees: MissionPrice[];
}

function DispatcherAmounts({ mission, charges, fees }: DispatcherAmountsProps) {
  const [openSheet, setOpenSheet] = useState<'price' | 'fee' | 'waiting' | null>(null);
  const tripCharges = listOwedCharges(mission, charges).filter(({ kind }) => kind !== 'expense');
  const price = findById(tripCharges, mission.id);
  const fee = findById(fees, mission.id);
  const waitingCharge = findById(charges, getWaitingId(mission.id));
  const waitingFee = findById(fees, getWaitingId(mission.id));
  const priceCurrency = getBillingCurrency({ mission, charges });
  const distanceText = useDistanceText(price);
  const sheetProps = { mission, onClose: () => setOpenSheet(null) };
  if (mission.status === 'cancelled' && fees.length === 0) return null;

  /** An invoiced amount changes on its invoice. */
  function getEditAction(sheet: typeof openSheet, { invoiceId }: { invoiceId: string | null }) {
    return invoiceId ? undefined : () => setOpenSheet(sheet);
  }

  return (
    <Section title="Money">
      <ListCard>
        {price && (
          <AmountRow
            title="Client price"
            subtitle={price.invoiceId ? 'Invoiced' : distanceText}
            amount={price}
            onPress={getEditAction('price', price)}
          />
        )}
        {!price && mission.status !== 'cancelled' && (
          <ListRow
            title="Set a client price"
            titleColor="accent"
            onPress={() => setOpenSheet('price')}
          />
        )}
        {waitingCharge && (
          <AmountRow
            title="Waiting charge"
            amount={waitingCharge}
            onPress={getEditAction('waiting', waitingCharge)}
          />
        )}
        {fee && (
          <AmountRow
            title="Driver fee"
            subtitle={fee.invoiceId ? 'Invoiced' : (mission.driverName ?? undefined)}
            amount={toAmount(fee)}
            onPress={getEditAction('fee', fee)}
          />
        )}
        {waitingFee && (
          <AmountRow
            title="Waiting pay"
            amount={toAmount(waitingFee)}
            onPress={getEditAction('waiting', waitingFee)}
          />
        )}
        {fees
          .filter(({ kind }) => kind === 'ended_assignment')
          .map((endedFee) => (
            <AmountRow key={endedFee.id} title="Earlier driver’s pay" amount={toAmount(endedFee)} />
          ))}
        {isMissionBillable(mission) && fee && !waitingCharge && !waitingFee && (
          <ListRow
            title="Add waiting time"
            titleColor="accent"
            onPress={() => setOpenSheet('waiting')}
          />
        )}
        {price && fee && (
          <View className="py-4">
            <MarginRow
              label="Margin before expenses"
              priceCents={sumAmountCents(tripCharges)}
              priceCurrency={priceCurrency}
              feeCents={sumAmountCents(fees.map(toAmount))}
              feeCurrency={fee.currency}
            />
          </View>
        )}
      </ListCard>
      {openSheet === 'price' && <PriceSheet {...sheetProps} charge={price} />}
      {openSheet === 'fee' && fee && <FeeSheet {...sheetProps} fee={fee} />}
      {openSheet === 'waiting' && (
        <WaitingSheet
          {...sheetProps}
          chargeCents={waitingCharge?.amountCents ?? 0}
          chargeCurrency={priceCurrency}
          payCents={waitingFee?.priceCents ?? 0}
        />
      )}
    </Section>
  );
}

function DispatcherMoney({ mission }: { mission: Mission }) {
  const result = combineResults({
    charges: useDocuments(queryMissionCharges(mission)),
    fees: useMissionFees(mission, null),
  });
  return (
    <QueryBoundary result={result} subject="the price and the fee">
      {(amounts) => <DispatcherAmounts mission={mission} {...amounts} />}
    </QueryBoundary>
  );
}

const SECTIONS_BY_ROLE = { client: ClientPrice, driver: DriverPay, dispatcher: DispatcherMoney };

/** The amounts of `mission` that the active role may read. Dispatchers can change them. */
export function PriceSection({ mission }: { mission: Mission }) {
  const RoleSection = SECTIONS_BY_ROLE[useActiveRole().appRole];
  return <RoleSection mission={mission} />;
}
