import { useState } from 'react';
import type { MissionDetail } from '../../hooks/useMissionDetail';
import { SegmentedControl, toOptions } from '../ui';
import { ExpensesTab } from './ExpensesTab';
import { InspectionsTab } from './InspectionsTab';
import { Timeline } from './Timeline';

const TAB_COMPONENTS = { timeline: Timeline, inspections: InspectionsTab, expenses: ExpensesTab };
const TAB_OPTIONS = toOptions({
  timeline: 'Timeline',
  inspections: 'Inspections',
  expenses: 'Expenses',
});

export function MissionTabs(detail: MissionDetail) {
  const [tab, setTab] = useState<keyof typeof TAB_COMPONENTS>('timeline');
  const TabContent = TAB_COMPONENTS[tab];
  return (
    <>
      <SegmentedControl label="Section" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <TabContent {...detail} />
    </>
  );
}
