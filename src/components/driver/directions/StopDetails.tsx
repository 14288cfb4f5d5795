import { View } from 'react-native';
import { getFullAddress, MINUTE_MS, STOP_KIND_LABELS, type Mission, type StopKind } from '@/domain';
import { ContactRow } from '@/src/components/mission/ContactRow';
import { formatPickupTime } from '@/src/components/mission/RouteSummary';
import { Text } from '@/src/components/ui';
import { formatRelativeDay, formatTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';

const MAX_TITLE_LENGTH = 48;

function formatDeadline({ deadline, drop }: Mission, now: number): string {
  return `${formatRelativeDay(deadline, now, drop)} by ${formatTime(deadline, drop)}`;
}

interface StopProps {
  mission: Mission;
  kind: StopKind;
}

export function StopHeading({ mission, kind }: StopProps) {
  const now = useNow(MINUTE_MS);
  const timeText =
    kind === 'pickup' ? formatPickupTime(mission, now) : formatDeadline(mission, now);
  const address = getFullAddress(mission[kind]);

  return (
    <View className="gap-1">
      <Text variant="overline" color="textMuted">
        {`${STOP_KIND_LABELS[kind]} · ${timeText}`}
      </Text>
      <Text variant={address.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'heading'} selectable>
        {address}
      </Text>
      <Text variant="label" color="textMuted" numberOfLines={1}>
        {`For ${mission.clientOrgName}`}
      </Text>
    </View>
  );
}

export function StopContact({ mission, kind }: StopProps) {
  const { contactName, contactPhone } = mission[kind];
  return (
    <ContactRow
      name={contactName}
      description={`${STOP_KIND_LABELS[kind]} contact`}
      phone={contactPhone}
    />
  );
}
