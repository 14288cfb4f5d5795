import { useState } from 'react';
import type { ClientCharge, Mission, RateCard, RateCardKey } from '@/domain';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import type { QueryResult } from '@/src/hooks/data/QueryResult';
import { queryMissionCharges, queryRateCards } from '@/src/store/queries/pricingQueries';

/** For dispatchers. `data` is `null` if there is no such card. */
export function useRateCard(
  logisticsOrgId: string,
  { kind, organizationId }: RateCardKey,
): QueryResult<RateCard | null> {
  const { data, error, retry } = useDocuments(queryRateCards(logisticsOrgId, organizationId));
  return { data: data && (data.find((rateCard) => rateCard.kind === kind) ?? null), error, retry };
}

export function useDriverRates(logisticsOrgId: string): QueryResult<RateCard | null> {
  return useRateCard(logisticsOrgId, { kind: 'driver', organizationId: logisticsOrgId });
}

/** For clients and dispatchers. `data` is `null` if the mission has no price. */
export function useTransferCharge(mission: Mission): QueryResult<ClientCharge | null> {
  const { data, error, retry } = useDocuments(queryMissionCharges(mission));
  return { data: data && (data.find(({ kind }) => kind === 'transfer') ?? null), error, retry };
}

/**
 * Returns the amounts that a sheet's command states as seen: `liveAmounts` as they were when it
 * opened, and after a first submission, the current ones, which the sheet shows.
 */
export function useSeenAmounts<Amounts>(liveAmounts: Amounts): () => Amounts {
  const [openedAmounts] = useState(liveAmounts);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  return () => {
    setHasSubmitted(true);
    return hasSubmitted ? liveAmounts : openedAmounts;
  };
}
