import { useState } from 'react';
import {
  focusOnDriver,
  getConditionStatement,
  INSPECTION_KIND_LABELS,
  type InspectionKind,
} from '@/domain';
import { ComparisonView } from '@/src/components/inspection/condition/ComparisonView';
import { InspectionView } from '@/src/components/inspection/condition/InspectionView';
import { useShareReport } from '@/src/components/mission/useShareReport';
import {
  ActionBar,
  Button,
  NavHeader,
  PlateBadge,
  QueryScreen,
  Screen,
  SegmentedControl,
  toOptions,
} from '@/src/components/ui';
import { useMissionDetail, type MissionDetail } from '@/src/hooks/useMissionDetail';
import type { ScreenProps } from '@/src/navigation/Stack';

const TAB_OPTIONS = toOptions({ ...INSPECTION_KIND_LABELS, compare: 'Compare' });

interface InspectionTabsProps extends MissionDetail {
  initialTab: InspectionKind | 'compare';
  /** Shows the inspections of this replaced driver, which the report does not include. */
  driverId?: string;
}

function InspectionTabs({ records, initialTab, driverId, ...props }: InspectionTabsProps) {
  const [tab, setTab] = useState(initialTab);
  const mission = driverId ? focusOnDriver(props.mission, records, driverId) : props.mission;
  const shareReport = useShareReport(mission);

  return (
    <Screen
      header={
        <NavHeader
          title="Inspections"
          subtitle={driverId ? `By ${mission.driverName}` : mission.reference}
          badge={<PlateBadge vehicle={mission.vehicle} />}
        />
      }
      footer={
        shareReport &&
        !driverId && (
          <ActionBar>
            <Button {...shareReport} />
          </ActionBar>
        )
      }
    >
      <SegmentedControl label="Inspection" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'compare' ? (
        <ComparisonView
          mission={mission}
          statement={getConditionStatement(mission, records, 'arrival')}
        />
      ) : (
        <InspectionView kind={tab} mission={mission} records={records} />
      )}
    </Screen>
  );
}

export function InspectionsScreen({ route }: ScreenProps<'Inspections'>) {
  const result = useMissionDetail(route.params.missionId);
  return (
    <QueryScreen title="Inspections" subject="the inspections" result={result}>
      {(detail) => <InspectionTabs {...detail} {...route.params} />}
    </QueryScreen>
  );
}
