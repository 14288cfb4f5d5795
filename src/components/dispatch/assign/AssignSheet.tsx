import { useMemo } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import {
  formatMoneyShort,
  getFirstName,
  parseAmountCents,
  rankDrivers,
  type Membership,
  type Mission,
} from '@/domain';
import { MissionSummaryCard } from '@/src/components/mission/MissionSummaryCard';
import {
  AmountField,
  FieldError,
  FormSheet,
  FormTextField,
  QueryBoundary,
  Section,
  Text,
} from '@/src/components/ui';
import { useNow } from '@/src/hooks/useNow';
import { useActiveDrivers, useOpenMissions } from '../dispatchHooks';
import { DriverRadioGroup } from './DriverRadioGroup';
import { useAssignForm } from './useAssignForm';

function getSubmitLabel(
  driver: Membership | undefined,
  priceText: string,
  currency: string,
): string {
  if (!driver) return 'Assign';
  const price = parseAmountCents(priceText);
  const label = `Assign ${getFirstName(driver.fullName)}`;
  return price.isValid ? `${label} for ${formatMoneyShort(price.value, currency)}` : label;
}

function useDriverLoads(mission: Mission) {
  const now = useNow();
  const { data: drivers, ...result } = useActiveDrivers();
  const { data: openMissions, error } = useOpenMissions();
  const data = useMemo(
    () => drivers && openMissions && rankDrivers(mission, { drivers, openMissions, now }),
    [drivers, mission, now, openMissions],
  );
  return { ...result, data, error: result.error ?? error };
}

interface AssignSheetProps {
  /** As it was when the sheet opened, so that the server can refuse a concurrent assignment. */
  mission: Mission;
  onAssigned: () => void;
  onClose: () => void;
}

/** Assigns a requested mission, or reassigns one that has a driver. */
export function AssignSheet({ mission, onAssigned, onClose }: AssignSheetProps) {
  const form = useAssignForm(mission, onAssigned);
  const loadsResult = useDriverLoads(mission);
  const [driverId, priceText] = useWatch({
    control: form.control,
    name: ['driverId', 'priceCents'],
  });
  const driver = loadsResult.data?.find((load) => load.driver.userId === driverId)?.driver;
  const { currency, driverName } = mission;

  return (
    <FormSheet
      form={form}
      title={driverName ? 'Change driver' : 'Assign a driver'}
      subtitle={
        driverName
          ? `Takes over from ${driverName}`
          : `${mission.clientOrgName} · ${mission.reference}`
      }
      submitLabel={getSubmitLabel(driver, priceText, currency)}
      hasErrorSummary
      onClose={onClose}
    >
      <MissionSummaryCard mission={mission} />
      <Section title="Drivers">
        <QueryBoundary result={loadsResult} subject="drivers">
          {(loads) => (
            <Controller
              control={form.control}
              name="driverId"
              render={({ field, fieldState }) => (
                <>
                  <FieldError message={fieldState.error?.message} />
                  <DriverRadioGroup
                    key={mission.id}
                    loads={loads}
                    driverId={field.value}
                    onChange={field.onChange}
                  />
                </>
              )}
            />
          )}
        </QueryBoundary>
      </Section>
      <FormTextField
        form={form}
        name="priceCents"
        nextName={driverName === null ? undefined : 'reason'}
        label="Price"
        icon="pricetag-outline"
        hint="The driver sees this as their fee. Expenses are extra."
        trailing={
          <Text variant="labelStrong" color="textMuted">
            {currency}
          </Text>
        }
        Field={AmountField}
      />
      {driverName !== null && (
        <FormTextField
          form={form}
          name="reason"
          label="Reason"
          hint="The client sees this too. Existing photos and expenses are kept."
          enterKeyHint="done"
        />
      )}
    </FormSheet>
  );
}
