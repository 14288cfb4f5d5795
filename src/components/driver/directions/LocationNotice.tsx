import { Button, Notice, useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { LocationPermission } from '@/src/services/LocationService';
import { useLocationPermission } from '../useLocationPermission';

interface LocationProblem {
  title: string;
  message: string;
  /** The permission that the system will still prompt for. Without one, only Settings helps. */
  promptScope?: 'foreground' | 'background';
}

function findLocationProblem(
  { foreground, background, isPrecise, isServiceEnabled }: LocationPermission,
  isBackgroundNeeded: boolean,
): LocationProblem | null {
  if (!isServiceEnabled) {
    return {
      title: 'This phone’s Location switch is off',
      message:
        'Turn it on, or the client sees “Live tracking unavailable”. Tracking then resumes by itself.',
    };
  }
  if (foreground === 'undetermined') {
    return {
      title: 'Keyroute uses your location',
      message: 'It stamps your photos, and lets the client follow the vehicle during the transfer.',
      promptScope: 'foreground',
    };
  }
  if (foreground === 'denied') {
    return {
      title: 'Location is off, so tracking is disabled',
      message: 'You can still drive, but the client sees “Live tracking unavailable”.',
    };
  }
  if (!isPrecise) {
    return {
      title: 'Your location is only approximate',
      message: 'Turn on precise location in Settings, so the client can follow the vehicle.',
    };
  }
  if (isBackgroundNeeded && background !== 'granted') {
    return {
      title: 'Tracking works only while Keyroute is open',
      message: 'With location set to “Always”, it keeps running behind Google Maps or Waze.',
      promptScope: background === 'undetermined' ? 'background' : undefined,
    };
  }
  return null;
}

/** Explains whatever limits tracking, with the way to fix it. */
export function LocationNotice({ isBackgroundNeeded }: { isBackgroundNeeded: boolean }) {
  const { links } = useServices();
  const { permission, requestBackgroundPermission, requestForegroundPermission } =
    useLocationPermission();
  const problem = permission && findLocationProblem(permission, isBackgroundNeeded);
  const promptScope = problem?.promptScope;
  const resolveProblem = useAction(async () => {
    if (promptScope === 'foreground') await requestForegroundPermission();
    else if (promptScope === 'background') await requestBackgroundPermission();
    else await links.openSettings();
  });
  if (!problem) return null;

  return (
    <Notice
      color={promptScope === 'foreground' ? 'accent' : 'warning'}
      icon="location"
      title={problem.title}
      message={problem.message}
    >
      <Button
        label={promptScope ? 'Continue' : 'Open Settings'}
        variant="secondary"
        size="small"
        onPress={resolveProblem.run}
      />
    </Notice>
  );
}
