import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { UNSIGNED_REASON_LABELS, type Mission, type MissionRecords } from '@/domain';
import { SignatureList } from '@/src/components/inspection/signature/SignatureList';
import { Button, Card, Text, toOptions, useDriverAction } from '@/src/components/ui';
import { useHasDraft } from '@/src/hooks/driver/useDraft';
import { saveUnsignedPickup } from '@/src/sync/actions/saveSignature';
import { getSignatureDraftKey } from './useSignatureForm';

const UNSIGNED_OPTIONS = toOptions(UNSIGNED_REASON_LABELS);

interface PickupSignatureCardProps {
  mission: Mission;
  records: MissionRecords;
}

/** Offers the releaser's signature after the departure inspection. The transfer never waits for it. */
export function PickupSignatureCard({ mission, records }: PickupSignatureCardProps) {
  const navigation = useNavigation();
  const runAction = useDriverAction();
  const hasDraft = useHasDraft(getSignatureDraftKey(mission.id, 'releaser'));
  const signatures = records.signatures.filter(({ role }) => role === 'releaser');
  const isOwnInspection = records.inspections.some(
    ({ id, ownerId }) => id === mission.departureInspectionId && ownerId === mission.driverId,
  );
  const canSign = isOwnInspection && signatures.every(({ unsignedReason }) => unsignedReason);

  function openSigning() {
    navigation.navigate('Signing', { missionId: mission.id, role: 'releaser' });
  }

  if (signatures.length > 0) {
    return (
      <View>
        <SignatureList mission={mission} signatures={signatures} />
        {canSign && (
          <Button label="Sign after all" variant="link" size="small" onPress={openSigning} />
        )}
      </View>
    );
  }
  if (!canSign) return null;
  return (
    <Card>
      <View>
        <Text variant="bodyStrong">Get the pickup signed</Text>
        <Text variant="label" color={hasDraft ? 'warning' : 'textMuted'}>
          {hasDraft
            ? 'They started, but haven’t confirmed it yet.'
            : 'By whoever gives you the car.'}
        </Text>
      </View>
      <View className="gap-2">
        <Button
          label="Hand over to sign"
          icon="create-outline"
          variant="success"
          size="small"
          onPress={openSigning}
        />
        <View className="flex-row gap-2">
          {UNSIGNED_OPTIONS.map(({ value, label }) => (
            <Button
              key={value}
              label={label}
              variant="secondary"
              size="small"
              className="flex-1"
              onPress={() => runAction(saveUnsignedPickup(mission.id, value))}
            />
          ))}
        </View>
      </View>
    </Card>
  );
}
