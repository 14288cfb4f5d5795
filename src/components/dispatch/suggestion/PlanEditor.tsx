import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import {
  createAmountTextSchema,
  formatCount,
  getPlannedRequests,
  priceCentsSchema,
  scheduleTrips,
  type Mission,
  type Offer,
  type Route,
} from '@/domain';
import {
  ActionBar,
  Button,
  EmptyState,
  FieldError,
  IconButton,
  InlineLabelField,
  NavHeader,
  Notice,
  OfflineHint,
  QueryList,
  Screen,
  SectionLabel,
  Text,
  useAction,
  useConfirmedLeave,
  useOverlays,
} from '@/src/components/ui';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useIsOffline } from '@/src/hooks/useStore';
import { PlannedRequestSheet } from './PlannedRequestSheet';
import { PlanSummary, type GetFeeCents } from './PlanSummary';
import { RouteRow } from './RouteRow';
import { UnplacedList } from './UnplacedList';
import { useOfferMissions, usePlanDraft, type PlanDraft, type PlanInputs } from './usePlanDraft';

/** Returns `null` while any planned request has no fee. */
function toOffers(routes: readonly Route[], getFeeCents: GetFeeCents): Offer[] | null {
  const offers = routes.flatMap(({ driverDay, missions }) =>
    scheduleTrips(driverDay.origin, missions)
      .filter(({ mission }) => mission.status === 'requested')
      .map(({ mission, startAt }) => ({
        missionId: mission.id,
        expectedRevision: mission.revision,
        driverId: driverDay.driverId,
        priceCents: getFeeCents(mission),
        plannedPickupAt: Math.ceil(startAt),
      })),
  );
  return offers.every((offer): offer is typeof offer & Offer => offer.priceCents !== null)
    ? offers
    : null;
}

/** One fee for the planned requests that no rate card prices, if they share its currency. */
function useFlatFee(draft: PlanDraft, requests: readonly Mission[]) {
  const [text, setText] = useState('');
  const currency = requests.find((mission) => draft.getFeeCents(mission) === null)?.currency;
  const parsedFee = currency
    ? createAmountTextSchema(currency).pipe(priceCentsSchema).safeParse(text)
    : undefined;
  const getFeeCents: GetFeeCents = (mission) =>
    draft.getFeeCents(mission) ?? (mission.currency === currency ? parsedFee?.data : null) ?? null;
  return { text, setText, currency, error: parsedFee?.error?.issues[0]?.message, getFeeCents };
}

function useDiscardGuard(hasEdits: boolean) {
  const { confirm } = useOverlays();
  const confirmDiscard = () =>
    confirm({
      title: 'Discard your changes?',
      message: 'Your changes to this plan haven’t been offered to anyone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
  useConfirmedLeave(hasEdits, confirmDiscard);
  return confirmDiscard;
}

export function PlanEditor({ inputs, dayText }: { inputs: PlanInputs; dayText: string }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isOffline = useIsOffline();
  const { showSuccess } = useOverlays();
  const draft = usePlanDraft(inputs);
  const offerMissions = useOfferMissions(draft.commandId);
  const routes = draft.routes.filter((route) => getPlannedRequests(route).length > 0);
  const requests = routes.flatMap(getPlannedRequests);
  const flatFee = useFlatFee(draft, requests);
  const [expandedId, setExpandedId] = useState<string>();
  const [editedMission, setEditedMission] = useState<Mission>();
  const [hasFeeError, setHasFeeError] = useState(false);
  const [refusedCount, setRefusedCount] = useState(0);

  const offering = useAction(async () => {
    const offers = toOffers(routes, flatFee.getFeeCents);
    setHasFeeError(offers === null);
    if (!offers) return;
    const count = await offerMissions(offers);
    setRefusedCount(count);
    if (count < offers.length)
      showSuccess(`${formatCount(offers.length - count, 'transfer')} offered`);
    if (count === 0) closeScreen();
  });
  const confirmDiscard = useDiscardGuard(
    draft.hasEdits && !offering.isRunning && refusedCount === 0,
  );

  async function suggestAgain() {
    if (draft.hasMoves && refusedCount === 0 && !(await confirmDiscard())) return;
    setRefusedCount(0);
    draft.suggestAgain();
  }

  function selectMission(mission: Mission) {
    if (mission.status === 'requested') setEditedMission(mission);
    else navigation.navigate('MissionDetail', { missionId: mission.id });
  }

  const header = (
    <>
      {refusedCount > 0 && (
        <Notice
          color="danger"
          icon="alert-circle"
          title={`${formatCount(refusedCount, 'transfer')} couldn’t be offered`}
          message="The request or its driver changed meanwhile. Any others were offered."
        />
      )}
      {draft.isOutdated && refusedCount === 0 && !offering.isRunning && (
        <Notice color="warning" icon="refresh" title="The day has changed since this suggestion">
          <Button label="Update the plan" variant="secondary" size="small" onPress={suggestAgain} />
        </Notice>
      )}
      {routes.length > 0 && <PlanSummary routes={routes} getFeeCents={flatFee.getFeeCents} />}
      {flatFee.currency && (
        <InlineLabelField
          label="Fee for each transfer"
          inputMode="decimal"
          enterKeyHint="done"
          value={flatFee.text}
          hint={
            flatFee.text === ''
              ? 'Driver rates in Money would price each trip by distance.'
              : undefined
          }
          error={hasFeeError ? flatFee.error : undefined}
          trailing={
            <Text variant="labelStrong" color="textMuted">
              {flatFee.currency}
            </Text>
          }
          onChangeText={flatFee.setText}
        />
      )}
      <UnplacedList unplaced={draft.unplaced} onSelect={setEditedMission} />
      {routes.length > 0 && (
        <View className="-mb-2 -ml-1">
          <SectionLabel
            title={`${formatCount(routes.length, 'driver')} · ${formatCount(requests.length, 'transfer')}`}
          />
        </View>
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <NavHeader
          title="Suggested plan"
          subtitle={`${requests.length} of ${draft.requestCount} placed · ${dayText}`}
          backAction="close"
          trailing={<IconButton icon="refresh" label="Suggest again" onPress={suggestAgain} />}
        />
      }
      footer={
        <ActionBar>
          {isOffline && <OfflineHint />}
          {hasFeeError && toOffers(routes, flatFee.getFeeCents) === null && (
            <FieldError message="Every transfer needs a fee." />
          )}
          {refusedCount > 0 ? (
            <Button label="Plan the rest" icon="sparkles" onPress={suggestAgain} />
          ) : (
            <Button
              label={`Offer ${formatCount(requests.length, 'transfer')}`}
              icon="paper-plane"
              isLoading={offering.isRunning}
              isDisabled={isOffline || requests.length === 0}
              onPress={offering.run}
            />
          )}
        </ActionBar>
      }
    >
      <QueryList
        result={{
          data: routes.map((route) => ({ id: route.driverDay.driverId, route })),
          error: undefined,
          retry: suggestAgain,
        }}
        subject="the plan"
        isCompact
        header={header}
        emptyState={
          <EmptyState
            icon="calendar-outline"
            title={draft.requestCount === 0 ? 'Nothing to plan' : 'Nothing could be placed'}
            message={
              draft.requestCount === 0
                ? 'Every transfer of this day has a driver.'
                : 'Tap a request to choose its driver yourself.'
            }
          />
        }
        renderItem={({ id, route }) => (
          <RouteRow
            route={route}
            isExpanded={id === expandedId}
            getFeeCents={flatFee.getFeeCents}
            onToggle={() => setExpandedId(id === expandedId ? undefined : id)}
            onSelectMission={selectMission}
          />
        )}
      />
      {editedMission && (
        <PlannedRequestSheet
          mission={editedMission}
          feeCents={flatFee.getFeeCents(editedMission)}
          draft={draft}
          onClose={() => setEditedMission(undefined)}
        />
      )}
    </Screen>
  );
}
