import { SwitchRow } from '@/src/components/ui';
import { updateDevSettings, useDevSettings, type DevSettings } from '../devSettings';

interface SettingSwitchProps {
  name: Extract<keyof DevSettings, `is${string}`>;
  title: string;
  subtitle?: string;
}

export function SettingSwitch({ name, ...rowProps }: SettingSwitchProps) {
  const settings = useDevSettings();
  return (
    <SwitchRow
      {...rowProps}
      isOn={settings[name]}
      onChange={(isOn) => updateDevSettings({ [name]: isOn })}
    />
  );
}
