import { Text } from '../display/Text';

/** Says why the button below it is disabled. */
export function OfflineHint() {
  return (
    <Text variant="label" color="warning" className="text-center">
      Connect to the internet to continue.
    </Text>
  );
}
