import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  canPerformAction,
  ENERGY_TYPE_LABELS,
  getRouteName,
  getVehicleName,
  hasStatus,
  type Mission,
} from '@/domain';
import { DispatcherActions } from '@/src/components/dispatch/DispatcherActions';
import { SignatureList } from '@/src/components/inspection/signature/SignatureList';
import { CancelMissionSheet } from '@/src/components/mission/detail/CancelMissionSheet';
import { CarrierSection } from '@/src/components/mission/detail/CarrierSection';
import { ExpensesTab } from '@/src/components/mission/detail/ExpensesTab';
import { InspectionsTab } from '@/src/components/mission/detail/InspectionsTab';
import { MapCard } from '@/src/components/mission/detail/MapCard';
import { StopsSection } from '@/src/components/mission/detail/StopsSection';
import { Timeline } from '@/src/components/mission/detail/Timeline';
import {
  useDetailActions,
  type DetailAction,
} from '@/src/components/mission/detail/useDetailActions';
import { TrackingLinkCard } from '@/src/components/organization/TrackingLinkCard';
import {
  ActionBar,
  Button,
  Card,
  DetailRow,
  IconTile,
  ListCard,
  ListRow,
  NavHeader,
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
import { queryMission } from '@/src/store/queries/missionQueries';
import { colors } from '@/src/theme/colors';

function ActionList({ actions }: { actions: readonly DetailAction[] }) {
  if (actions.length === 0) return null;
  return (
    <ListCard>
      {actions.map(({ label, icon, isLoading, onPress }) => (
        <ListRow
          key={label}
          title={label}
          leading={<IconTile icon={icon} />}
          trailing={isLoading ? <ActivityIndicator color={colors.accent} aria-hidden /> : undefined}
          onPress={onPress}
        />
      ))}
    </ListCard>
  );
}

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
  return (
    <Section title="Details">
      <Card>
        <DetailRow label="Reference" value={mission.reference} />
        <DetailRow label="Client" value={mission.clientOrgName} />
        <DetailRow label="Client reference" value={mission.clientReference} />
        <DetailRow label="Requested by" value={mission.statusHistory[0]?.actorName} />
        <DetailRow label="Vehicle" value={getVehicleName(vehicle)} />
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

function MissionTabs(detail: MissionDetail) {
  const [tab, setTab] = useState<keyof typeof TAB_COMPONENTS>('timeline');
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <>
      <SegmentedControl label="Section" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <TabContent {...detail} />
    </>
  );
}

/** The records have their own `QueryBoundary`, so a cached mission renders before they load. */
function MissionDetailContent({ mission }: { mission: Mission }) {
  const { appRole } = useActiveRole();
  const recordsResult = useMissionRecords(mission);
  const [mainAction, ...otherActions] = useDetailActions(mission, recordsResult.data);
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
      <MapCard mission={mission} />
      <QueryBoundary result={recordsResult} subject="the timeline">
        {(records) => (
          <>
            {appRole === 'dispatcher' && <DispatcherActions mission={mission} records={records} />}
            <MissionTabs mission={mission} records={records} />
            {(records.signatures.length > 0 || hasStatus(mission, ['delivered'])) && (
              <Section title="Signatures">
                <SignatureList mission={mission} signatures={records.signatures} />
              </Section>
            )}
          </>
        )}
      </QueryBoundary>
      <StopsSection mission={mission} />
      <TrackingLinkCard mission={mission} />
      <CarrierSection mission={mission} />
      <DetailsSection mission={mission} />
      <ActionList actions={otherActions} />
      <CancelMissionButton mission={mission} />
    </Screen>
  );
}

export function MissionDetailScreen({ route }: ScreenProps<'MissionDetail'>) {
  const result = useDocument(queryMission(route.params.missionId));
  return (
    <QueryScreen title="Transfer" subject="this transfer" result={result}>
      {(mission) => <MissionDetailContent mission={mission} />}
    </QueryScreen>
  );
}
