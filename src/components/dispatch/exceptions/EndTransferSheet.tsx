import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import {
  formatDistance,
  formatMoney,
  getFullAddress,
  getOpenProblems,
  getRouteName,
  getVehicleName,
  parseAmountCents,
  placeSchema,
  PROBLEM_TYPE_LABELS,
  type Mission,
} from '@/domain';
import { MarginRow } from '@/src/components/mission/price/MarginBlock';
import {
  useClosingAmounts,
  type ClosingAmounts,
} from '@/src/components/mission/price/useClosingAmounts';
import { StatusChip } from '@/src/components/mission/StatusChip';
import { PlaceSheet } from '@/src/components/request/place/PlaceSheet';
import {
  FieldError,
  FormSheet,
  FormTextField,
  InlineLabelField,
  PickerField,
  Pill,
  PlateBadge,
  QueryBoundary,
  Section,
  SectionLabel,
  Text,
} from '@/src/components/ui';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { OutcomeGrid } from './OutcomeGrid';
import { useEndTransferForm } from './useEndTransferForm';

interface FieldsProps {
  form: ReturnType<typeof useEndTransferForm>['form'];
  mission: Mission;
}

function VehicleRow({ mission }: { mission: Mission }) {
  const problem = getOpenProblems(mission).at(-1);
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <PlateBadge vehicle={mission.vehicle} />
      <Text variant="labelStrong" numberOfLines={1} className="flex-1">
        {getVehicleName(mission.vehicle)}
      </Text>
      {problem ? (
        <Pill label={PROBLEM_TYPE_LABELS[problem.problemType]} color="danger" icon="warning" />
      ) : (
        <StatusChip status={mission.status} />
      )}
    </View>
  );
}

function VehiclePlaceField({ form, mission }: FieldsProps) {
  const [isSearching, setIsSearching] = useState(false);
  const label = 'Where the car is';
  return (
    <Controller
      control={form.control}
      name="place"
      render={({ field, fieldState }) => (
        <>
          <PickerField
            label={label}
            icon="location-outline"
            text={field.value && getFullAddress(field.value)}
            error={fieldState.error?.message}
            onPress={() => setIsSearching(true)}
          />
          {isSearching && (
            <PlaceSheet
              title={label}
              currentPlace={field.value}
              near={mission.pickup}
              onClose={() => setIsSearching(false)}
              onSelect={(place) => {
                setIsSearching(false);
                field.onChange(placeSchema.parse(place));
              }}
            />
          )}
        </>
      )}
    />
  );
}

function MoneyFields({ form, mission, amounts }: FieldsProps & { amounts: ClosingAmounts }) {
  const distanceUnit = useDistanceUnit();
  const { feeCents, priceCents, priceCurrency, drivenKm, plannedKm } = amounts;
  const [payText, chargeText] = useWatch({
    control: form.control,
    name: ['payCents', 'chargeCents'],
  });
  const pay = parseAmountCents(payText);
  const charge = parseAmountCents(chargeText);
  const fieldProps = {
    form,
    size: 'large',
    inputMode: 'decimal',
    enterKeyHint: 'done',
    Field: InlineLabelField,
  } as const;

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-end justify-between">
        <SectionLabel title="Money" />
        <Text variant="caption" color="textMuted">
          {formatDistance(drivenKm, distanceUnit)} of about{' '}
          {formatDistance(plannedKm, distanceUnit)} driven
        </Text>
      </View>
      <View className="flex-row gap-2">
        {mission.driverId !== null && (
          <View className="flex-1">
            <FormTextField
              {...fieldProps}
              name="payCents"
              label="Driver pay"
              hint={`Agreed fee ${formatMoney(feeCents, mission.currency)}`}
            />
          </View>
        )}
        <View className="flex-1">
          <FormTextField
            {...fieldProps}
            name="chargeCents"
            label="Client charge"
            hint={
              priceCents === null
                ? `Optional, in ${priceCurrency}`
                : `Agreed price ${formatMoney(priceCents, priceCurrency)}`
            }
          />
        </View>
      </View>
      {pay.isValid && charge.isValid && (
        <MarginRow
          priceCents={charge.value}
          priceCurrency={priceCurrency}
          feeCents={pay.value}
          feeCurrency={mission.currency}
        />
      )}
    </View>
  );
}

interface EndTransferSheetProps {
  mission: Mission;
  onClose: () => void;
}

export function EndTransferSheet({ mission, onClose }: EndTransferSheetProps) {
  const amountsResult = useClosingAmounts(mission);
  const { form, selectOutcome } = useEndTransferForm(mission, amountsResult.data, onClose);

  return (
    <FormSheet
      form={form}
      title="End transfer"
      subtitle={[getRouteName(mission), mission.driverName].filter(Boolean).join(' · ')}
      submitLabel="End transfer"
      hasErrorSummary
      onClose={onClose}
    >
      <VehicleRow mission={mission} />
      <QueryBoundary result={amountsResult} subject="the fee and the price">
        {(amounts) => (
          <>
            <Section title="What happened?">
              <Controller
                control={form.control}
                name="outcome"
                render={({ field, fieldState }) => (
                  <>
                    <OutcomeGrid
                      mission={mission}
                      value={field.value}
                      onChange={(outcome) => selectOutcome(outcome, amounts)}
                    />
                    <FieldError message={fieldState.error?.message} />
                  </>
                )}
              />
              <VehiclePlaceField form={form} mission={mission} />
            </Section>
            <MoneyFields form={form} mission={mission} amounts={amounts} />
          </>
        )}
      </QueryBoundary>
      <FormTextField
        form={form}
        name="reason"
        label="Reason · client and driver see this"
        multiline
        Field={InlineLabelField}
      />
    </FormSheet>
  );
}
