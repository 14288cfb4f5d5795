import { View } from 'react-native';
import { MINUTE_MS } from '@/domain';
import { useAppSelector, useIsOffline } from '@/src/hooks/useStore';
import { selectClockOffsetMs, selectIsAppOutdated } from '@/src/store/connectivity/serverStatus';
import { getTintStyle } from '@/src/theme/colors';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';

const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

function Banner({ icon, title, message }: { icon: IconName; title: string; message: string }) {
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="mx-4 mb-2 flex-row items-center gap-2 rounded-thumbnail border px-3 py-1.5"
      style={getTintStyle('warning')}
    >
      <Icon name={icon} size={16} color="warning" />
      <Text variant="captionStrong" color="warning">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" className="flex-1">
        {message}
      </Text>
    </View>
  );
}

/** The warnings that concern every screen. None of them blocks a mission. */
export function StatusBanners() {
  const isOffline = useIsOffline();
  const isSignedIn = useAppSelector((state) => state.session.user !== null);
  const isAppOutdated = useAppSelector(selectIsAppOutdated);
  const isClockWrong = Math.abs(useAppSelector(selectClockOffsetMs)) > MAX_CLOCK_OFFSET_MS;
  return (
    <>
      {isOffline && (
        <Banner
          icon="cloud-offline"
          title="Offline"
          message={isSignedIn ? 'Showing saved data' : 'Connect to sign in'}
        />
      )}
      {isAppOutdated && (
        <Banner
          icon="arrow-up-circle"
          title="Update Keyroute"
          message="Your work is saved, and is sent after the update"
        />
      )}
      {isClockWrong && (
        <Banner
          icon="time"
          title="Wrong date or time"
          message="Set this phone’s clock to automatic, so that the record is right"
        />
      )}
    </>
  );
}

/** Explains that the button below it is disabled because the app is offline. */
export function OfflineHint() {
  return (
    <Text variant="label" color="warning" className="text-center">
      Connect to the internet to continue.
    </Text>
  );
}
