import { ListCard } from '@/src/components/ui';
import { SettingChoice } from './SettingChoice';
import { SettingSwitch } from './SettingSwitch';

const LABELS = { granted: 'Granted', undetermined: 'Not asked', denied: 'Denied' };

export function PermissionSettings() {
  return (
    <>
      <SettingChoice name="cameraPermission" title="Camera" labels={LABELS} />
      <SettingChoice name="foregroundLocationPermission" title="Location" labels={LABELS} />
      <SettingChoice
        name="backgroundLocationPermission"
        title="Background location"
        labels={LABELS}
      />
      <ListCard>
        <SettingSwitch name="isLocationEnabled" title="Location switch" />
        <SettingSwitch name="isLocationPrecise" title="Precise location" />
      </ListCard>
    </>
  );
}
