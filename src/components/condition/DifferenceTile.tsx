import { View } from 'react-native';
import { Text } from '../ui';

interface DifferenceTileProps {
  label: string;
  departureValue: number | null;
  arrivalValue: number | null;
  /** Follows the number directly, so it includes any space. */
  unit: string;
  isCorrected?: boolean;
}

/** Hermes on iOS lacks `signDisplay`. */
function formatSigned(value: number): string {
  const magnitude = Math.abs(value).toLocaleString();
  if (value === 0) return magnitude;
  return value > 0 ? `+${magnitude}` : `−${magnitude}`;
}

export function DifferenceTile({
  label,
  departureValue,
  arrivalValue,
  unit,
  isCorrected = false,
}: DifferenceTileProps) {
  if (departureValue === null || arrivalValue === null) return null;
  return (
    <View accessible className="flex-1 gap-1 rounded-card border border-border bg-card px-4 py-3">
      <Text variant="overline" color="textMuted">
        {label}
      </Text>
      <Text variant="heading">{formatSigned(arrivalValue - departureValue) + unit}</Text>
      <Text variant="label" color="textMuted">
        {`${departureValue.toLocaleString()} to ${arrivalValue.toLocaleString()}${unit}`}
      </Text>
      {isCorrected && (
        <Text variant="caption" color="warning">
          Corrected by dispatch
        </Text>
      )}
    </View>
  );
}
