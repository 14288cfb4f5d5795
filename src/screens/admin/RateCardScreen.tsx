import { RateCardForm } from '@/src/components/invoice/rates/RateCardForm';
import { useRateCard } from '@/src/components/mission/price/priceHooks';
import { QueryScreen } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { combineResults } from '@/src/hooks/data/QueryResult';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { queryOrganization } from '@/src/store/queries/sessionQueries';

const COMPANY_CARD_TEXTS = {
  client: { title: 'Default prices', subtitle: 'For clients without their own' },
  driver: { title: 'Driver pay', subtitle: 'Prefills the fee when you assign' },
};

export function RateCardScreen({ route }: ScreenProps<'RateCard'>) {
  const cardKey = route.params;
  const { logisticsOrgId } = useActiveRole().membership;
  const isCompanyCard = cardKey.organizationId === logisticsOrgId;
  const result = combineResults({
    company: useDocument(queryOrganization(logisticsOrgId)),
    owner: useDocument(queryOrganization(cardKey.organizationId)),
    rateCard: useRateCard(logisticsOrgId, cardKey),
    defaultCard: useRateCard(logisticsOrgId, { kind: 'client', organizationId: logisticsOrgId }),
  });

  return (
    <QueryScreen title="Rates" subject="the rates" result={result}>
      {({ company, owner, rateCard, defaultCard }) => (
        <RateCardForm
          {...(isCompanyCard
            ? COMPANY_CARD_TEXTS[cardKey.kind]
            : { title: 'Rate card', subtitle: owner.name })}
          cardKey={cardKey}
          rateCard={rateCard}
          fallbackRates={isCompanyCard ? null : defaultCard}
          defaultCurrency={company.defaultCurrency}
        />
      )}
    </QueryScreen>
  );
}
