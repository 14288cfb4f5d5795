import { devSettings, updateDevSettings, type DevSettings } from '../devSettings';

export type PermissionSetting = Extract<keyof DevSettings, `${string}Permission`>;

/** Simulates a user who allows whatever the system asks. A denied permission shows no prompt. */
export function answerPermissionPrompt(setting: PermissionSetting): void {
  if (devSettings.getValue()[setting] === 'undetermined') {
    updateDevSettings({ [setting]: 'granted' });
  }
}
