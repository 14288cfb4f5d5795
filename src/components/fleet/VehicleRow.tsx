import { Image } from 'expo-image';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatDistance, getVehicleName, MINUTE_MS, type Vehicle } from '@/domain';
import { Icon, PlateBadge, Text } from '@/src/components/ui';
import {
  formatDay,
  formatRelativeDay,
  formatShortDateTime,
  formatTime,
} from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';

function describeLocation({ state, openTransfer, parking }: Vehicle, now: number) {
  if (openTransfer && state === 'in_transit') {
    const { drop, deadline } = openTransfer;
    const text = `In transit to ${drop.locality} · due ${formatShortDateTime(deadline, now, drop)}`;
    return { text, icon: 'navigate', color: 'accent' } as const;
  }
  if (openTransfer) {
    const { pickup, drop, earliestPickup } = openTransfer;
    const dayText = formatRelativeDay(earliestPickup, now, pickup);
    const day = dayText === formatDay(earliestPickup, pickup) ? dayText : dayText.toLowerCase();
    const text = `Booked ${day} ${formatTime(earliestPickup, pickup)} · to ${drop.locality}`;
    return { text, icon: 'calendar', color: 'periwinkle' } as const;
  }
  if (parking) {
    const text = `Parked in ${parking.locality} since ${formatDay(parking.since)}`;
    return { text, icon: 'location', color: 'textSecondary' } as const;
  }
  const text = state === null ? 'Location not known yet' : 'Not transferred yet';
  return { text, icon: 'location-outline', color: 'textMuted' } as const;
}

export function VehicleLocation({ vehicle }: { vehicle: Vehicle }) {
  const { text, icon, color } = describeLocation(vehicle, useNow(MINUTE_MS));
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={12} color={color} />
      <Text variant="caption" color={color} className="flex-1" numberOfLines={2}>
        {text}
      </Text>
    </View>
  );
}

export function VehiclePhoto({ vehicle: { id, lastPhoto, energyType } }: { vehicle: Vehicle }) {
  return (
    <View className="h-16 w-[84px] items-center justify-center overflow-hidden rounded-thumbnail bg-raised">
      {lastPhoto ? (
        <Image
          accessibilityLabel=""
          recyclingKey={id}
          source={{ uri: `data:image/jpeg;base64,${lastPhoto.jpegBase64}` }}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={energyType === 'electric' ? 'flash' : 'car-sport'} size={28} color="outline" />
      )}
    </View>
  );
}

/** Draws only what the vehicle's own document holds, so a row makes no request. */
export function VehicleRow({ vehicle, onPress }: { vehicle: Vehicle; onPress: () => void }) {
  const { lastOdometerKm, odometerUnit } = vehicle;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-20 flex-row items-center gap-3 border-b border-divider py-2 active:opacity-70"
    >
      <VehiclePhoto vehicle={vehicle} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" numberOfLines={1}>
          {getVehicleName(vehicle)}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <PlateBadge vehicle={vehicle} size="small" />
          {lastOdometerKm !== null && (
            <View className="flex-row items-center gap-1">
              <Icon name="speedometer-outline" size={14} />
              <Text variant="caption" color="textSecondary">
                {formatDistance(lastOdometerKm, odometerUnit)}
              </Text>
            </View>
          )}
        </View>
        <VehicleLocation vehicle={vehicle} />
      </View>
    </Pressable>
  );
}
