import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { STOP_KIND_LABELS, type StopKind } from '@/domain';
import { StopMarker } from '@/src/components/mission/RouteSummary';
import { Button, Divider, FieldError, Section } from '@/src/components/ui';
import { ConfirmPlaceSheet } from './place/ConfirmPlaceSheet';
import { hasPlace, toPlaceDraft } from './place/placeDraft';
import type { RequestControl } from './requestValues';
import { StopField, type StopFieldProps } from './StopField';

function useStopField(control: RequestControl, kind: StopKind) {
  // The distance rule reports on the drop-off, whichever end changes.
  const { field, fieldState } = useController({
    control,
    name: `request.${kind}`,
    rules: { deps: 'request.drop' },
  });
  const props: StopFieldProps = {
    label: STOP_KIND_LABELS[kind],
    stop: { ...field.value, contactEmail: field.value.contactEmail ?? null },
    isInvalid: fieldState.invalid,
    onChange: field.onChange,
  };
  return { props, errorMessage: fieldState.error?.message };
}

function SetPinButton({ label, stop, onChange }: StopFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={`${label} pin`}
        icon="location-outline"
        variant="secondary"
        size="small"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ConfirmPlaceSheet
          title={`${label} pin`}
          draft={toPlaceDraft(stop)}
          onClose={() => setIsOpen(false)}
          onConfirm={(place) => {
            setIsOpen(false);
            onChange({ ...stop, ...place });
          }}
        />
      )}
    </>
  );
}

interface RouteSectionProps {
  control: RequestControl;
  organizationId: string;
}

export function RouteSection({ control, organizationId }: RouteSectionProps) {
  const pickup = useStopField(control, 'pickup');
  const drop = useStopField(control, 'drop');
  const distanceError = hasPlace(drop.props.stop) ? drop.errorMessage : undefined;
  const borderClass =
    pickup.props.isInvalid || drop.props.isInvalid ? 'border-danger/50' : 'border-border';

  return (
    <Section title="Route">
      <View className={`rounded-card border bg-card px-4 ${borderClass}`}>
        <View className="flex-row gap-3">
          <View className="items-center gap-1 pt-[30px]">
            <StopMarker kind="pickup" />
            <View className="w-0.5 flex-1 bg-borderStrong" />
          </View>
          <View className="flex-1">
            <StopField {...pickup.props} organizationId={organizationId} />
            <Divider />
          </View>
        </View>
        <View className="flex-row gap-3">
          <View className="items-center gap-1">
            <View className="h-[26px] w-0.5 bg-borderStrong" />
            <StopMarker kind="drop" />
          </View>
          <View className="flex-1">
            <StopField {...drop.props} organizationId={organizationId} />
          </View>
        </View>
      </View>
      <FieldError message={distanceError} />
      {distanceError !== undefined && (
        <View className="flex-row flex-wrap gap-2">
          <SetPinButton {...pickup.props} />
          <SetPinButton {...drop.props} />
        </View>
      )}
    </Section>
  );
}
