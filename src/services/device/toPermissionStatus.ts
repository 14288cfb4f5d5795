import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../deviceServices';

/** Android reports `denied` after a first refusal and still prompts, so `canAskAgain` decides. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
