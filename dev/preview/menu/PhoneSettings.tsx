import { ListCard } from '@/src/components/ui';
import { SettingChoice } from './SettingChoice';
import { SettingSwitch } from './SettingSwitch';

const UPLOAD_LABELS = { normal: 'Normal', slow: 'Slow', failing: 'Failing' };
const READ_LABELS = { normal: 'Normal', pending: 'Pending', failing: 'Failing' };

export function PhoneSettings() {
  return (
    <>
      <ListCard>
        <SettingSwitch
          name="isDriving"
          title="Simulate driving"
          subtitle="Moves a driver in transit to the drop-off"
        />
        <SettingSwitch name="isOffline" title="Go offline" subtitle="Also after a reload" />
        <SettingSwitch
          name="isStorageFull"
          title="Full storage"
          subtitle="Every local save fails"
        />
        <SettingSwitch name="isWazeInstalled" title="Waze installed" />
      </ListCard>
      <SettingChoice name="uploads" title="Photo uploads" labels={UPLOAD_LABELS} />
      <SettingChoice name="reads" title="New server reads" labels={READ_LABELS} />
    </>
  );
}
