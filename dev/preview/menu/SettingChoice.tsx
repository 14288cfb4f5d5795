import { Section, SegmentedControl, toOptions } from '@/src/components/ui';
import { updateDevSettings, useDevSettings, type DevSettings } from '../devSettings';

type ChoiceName = Exclude<keyof DevSettings, `is${string}`>;

interface SettingChoiceProps<Name extends ChoiceName> {
  name: Name;
  title: string;
  labels: Record<DevSettings[Name], string>;
}

export function SettingChoice<Name extends ChoiceName>({
  name,
  title,
  labels,
}: SettingChoiceProps<Name>) {
  const settings = useDevSettings();
  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={toOptions(labels)}
        value={settings[name]}
        onChange={(value) => updateDevSettings({ [name]: value })}
      />
    </Section>
  );
}
