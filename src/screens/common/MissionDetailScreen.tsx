import { useState } from 'react';
import {
  canPerformAction,
  ENERGY_TYPE_LABELS,
  getOpenProblems,
  getRouteName,
  getVehicleName,
  type Mission,
} from '@/domain';
import {
  DispatcherActions,
  DispatcherSheet,
  type DispatcherSheetName,
} from '@/src/components/dispatch/DispatcherActions';
import { DispatcherNotices } from '@/src/components/dispatch/exceptions/DispatcherNotices';
import { SignatureList } from '@/src/components/inspection/signature/SignatureList';
import { ActionGrid } from '@/src/components/mission/detail/ActionGrid';
import { CancelMissionSheet } from '@/src/components/mission/detail/CancelMissionSheet';
import { CarrierSection } from '@/src/components/mission/detail/CarrierSection';
import { ExpensesTab } from '@/src/components/mission/detail/ExpensesTab';
import { InspectionsTab } from '@/src/components/mission/detail/InspectionsTab';
import { MapCard } from '@/src/components/mission/detail/MapCard';
import {
  ClientNotices,
  ClosureNotice,
  ConditionNotice,
} from '@/src/components/mission/detail/StatusNotices';
import { StopsSection } from '@/src/components/mission/detail/StopsSection';
import { Timeline } from '@/src/components/mission/detail/Timeline';
import { useDetailActions } from '@/src/components/mission/detail/useDetailActions';
import { PriceSection } from '@/src/components/mission/price/PriceSection';
import { TrackingLinkCard } from '@/src/components/organization/TrackingLinkCard';
import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  NavHeader,
  Notice,
  PlateBadge,
  QueryBoundary,
  QueryScreen,
  Screen,
  Section,
  SegmentedControl,
  toOptions,
} from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import {
  useMissionRecords,
  useMissionUpgrade,
  type MissionDetail,
} from '@/src/hooks/useMissionDetail';
import { useActiveRole } from '@/src/hooks/useSession';
import type { ScreenProps } from '@/src/navigation/Stack';
import { MAX_RECORD_COUNT, queryMission } from '@/src/store/queries/missionQueries';
import { MissionRunScreen } from '../driver/MissionRunScreen';

/** The sheet stays open if the status changes, so that it can show the server's refusal. */
function CancelMissionButton({ mission }: { mission: Mission }) {
  const { appRole } = useActiveRole();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {canPerformAction(mission, 'cancel', appRole) && (
        <Button label="Cancel transfer" variant="danger" onPress={() => setIsSheetOpen(true)} />
      )}
      {isSheetOpen && (
        <CancelMissionSheet mission={mission} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

function DetailsSection({ mission }: { mission: Mission }) {
  const { vehicle } = mission;
  const isClient = useActiveRole().appRole === 'client';
  return (
    <Section title="Details">
      <Card>
        <DetailRow label="Reference" value={mission.reference} />
        {!isClient && <DetailRow label="Client" value={mission.clientOrgName} />}
        <DetailRow label="Client reference" value={mission.clientReference} />
        <DetailRow label="Requested by" value={mission.statusHistory[0]?.actorName} />
        <DetailRow label="Colour" value={vehicle.color} />
        <DetailRow
          label="Energy"
          value={vehicle.energyType && ENERGY_TYPE_LABELS[vehicle.energyType]}
        />
        <DetailRow label="VIN" value={vehicle.vin} />
      </Card>
    </Section>
  );
}

const TAB_COMPONENTS = { timeline: Timeline, inspections: InspectionsTab, expenses: ExpensesTab };
const TAB_OPTIONS = toOptions({
  timeline: 'Timeline',
  inspections: 'Inspections',
  expenses: 'Expenses',
});

function MissionRecordSections({ mission, records }: MissionDetail) {
  const [tab, setTab] = useState<keyof typeof TAB_COMPONENTS>('timeline');
  const TabContent = TAB_COMPONENTS[tab];
  const hasSignatures = records.signatures.length > 0 || mission.status === 'delivered';
  return (
    <>
      <SegmentedControl label="Section" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <TabContent mission={mission} records={records} />
      {hasSignatures && (
        <Section title="Signatures">
          <SignatureList mission={mission} signatures={records.signatures} />
        </Section>
      )}
    </>
  );
}

/** The records have their own `QueryBoundary`, so a cached mission renders before they load. */
function MissionDetailContent({ mission }: { mission: Mission }) {
  const { appRole } = useActiveRole();
  const [sheetName, setSheetName] = useState<DispatcherSheetName>();
  const openAssignSheet = () => setSheetName('assign');
  const recordsResult = useMissionRecords(mission);
  const records = recordsResult.data;
  const { mainAction, otherActions } = useDetailActions(mission, records, openAssignSheet);
  const isDispatcher = appRole === 'dispatcher';
  const hasOpenProblem = getOpenProblems(mission).length > 0;
  const dispatcherActions = isDispatcher && records && (
    <DispatcherActions mission={mission} records={records} onOpenSheet={setSheetName} />
  );
  useMissionUpgrade(mission);

  return (
    <Screen
      header={
        <NavHeader
          title={getVehicleName(mission.vehicle)}
          subtitle={getRouteName(mission)}
          badge={<PlateBadge vehicle={mission.vehicle} />}
        />
      }
      footer={
        mainAction && (
          <ActionBar>
            <Button {...mainAction} />
          </ActionBar>
        )
      }
    >
      {isDispatcher && records && (
        <DispatcherNotices mission={mission} records={records} onAssign={openAssignSheet} />
      )}
      {appRole === 'client' && <ClientNotices mission={mission} />}
      {mission.closure && <ClosureNotice closure={mission.closure} />}
      {records && <ConditionNotice mission={mission} records={records} />}
      {hasOpenProblem && dispatcherActions}
      <MapCard mission={mission} />
      {!hasOpenProblem && dispatcherActions}
      {appRole === 'driver' && <PriceSection mission={mission} />}
      {recordsResult.isTruncated && (
        <Notice
          color="warning"
          icon="albums-outline"
          title="Some records aren’t shown"
          message={`This screen shows the first ${MAX_RECORD_COUNT.toLocaleString()} of each kind. Nothing is lost.`}
        />
      )}
      <QueryBoundary result={recordsResult} subject="the timeline">
        {(loadedRecords) => <MissionRecordSections mission={mission} records={loadedRecords} />}
      </QueryBoundary>
      <StopsSection mission={mission} />
      <TrackingLinkCard mission={mission} />
      <CarrierSection mission={mission} />
      {appRole !== 'driver' && <PriceSection mission={mission} />}
      <DetailsSection mission={mission} />
      <ActionGrid actions={otherActions} />
      <CancelMissionButton mission={mission} />
      {sheetName && (
        <DispatcherSheet
          name={sheetName}
          mission={mission}
          records={records}
          onClose={() => setSheetName(undefined)}
        />
      )}
    </Screen>
  );
}

export function MissionDetailScreen({ route }: ScreenProps<'MissionDetail'>) {
  const result = useDocument(queryMission(route.params.missionId));
  const { appRole, membership } = useActiveRole();
  const isOwnOffer =
    appRole === 'driver' &&
    result.data?.status === 'assigned' &&
    result.data.driverId === membership.userId;
  // The link in an offer's email opens this route, and the driver must be able to answer there.
  if (isOwnOffer) return <MissionRunScreen route={route} />;
  return (
    <QueryScreen title="Transfer" subject="this transfer" result={result}>
      {(mission) => <MissionDetailContent mission={mission} />}
    </QueryScreen>
  );
}
