import { useState } from 'react';
import {
  getVehicleCondition,
  getVehicleName,
  INSPECTION_KIND_LABELS,
  type InspectionKind,
} from '@/domain';
import { ComparisonView } from '@/src/components/inspection/condition/ComparisonView';
import { InspectionView } from '@/src/components/inspection/condition/InspectionView';
import { usePhotoViewer } from '@/src/components/inspection/photos/usePhotoViewer';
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
}

function InspectionTabs({ mission, records, initialTab }: InspectionTabsProps) {
  const [tab, setTab] = useState(initialTab);
  const openPhotos = usePhotoViewer();
  const shareReport = useShareReport(mission);
  const { vehicle } = mission;
  const condition = getVehicleCondition(mission, records);
  const newDamagePhotos = condition.damages.flatMap(({ isNew, photos }) => (isNew ? photos : []));
  const mainAction =
    tab === 'compare' && newDamagePhotos.length > 0 ? (
      <Button label="View new damage" icon="search" onPress={() => openPhotos(newDamagePhotos)} />
    ) : (
      shareReport && <Button {...shareReport} />
    );

  return (
    <Screen
      header={
        <NavHeader
          title="Inspections"
          subtitle={getVehicleName(vehicle)}
          badge={<PlateBadge vehicle={vehicle} />}
        />
      }
      footer={mainAction && <ActionBar>{mainAction}</ActionBar>}
    >
      <SegmentedControl label="Inspection" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      {tab === 'compare' ? (
        <ComparisonView condition={condition} vehicle={vehicle} />
      ) : (
        <InspectionView kind={tab} condition={condition} vehicle={vehicle} />
      )}
    </Screen>
  );
}

export function InspectionsScreen({ route }: ScreenProps<'Inspections'>) {
  const result = useMissionDetail(route.params.missionId);
  return (
    <QueryScreen title="Inspections" subject="the inspections" result={result}>
      {(detail) => <InspectionTabs {...detail} initialTab={route.params.initialTab} />}
    </QueryScreen>
  );
}
