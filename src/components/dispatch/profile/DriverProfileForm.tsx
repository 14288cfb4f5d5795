import { Controller } from 'react-hook-form';
import { View } from 'react-native';
import { driverDetailsSchema, type DriverDetails, type RevisionFields } from '@/domain';
import {
  Button,
  DateTimeField,
  FieldError,
  FormScreen,
  FormTextField,
  IconButton,
  InlineLabelField,
  Section,
  Text,
  useEditForm,
  useOverlays,
} from '@/src/components/ui';
import { formatDate, fromCalendarDate, toCalendarDate } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useNow } from '@/src/hooks/useNow';
import { useActiveRole } from '@/src/hooks/useSession';
import { addDays } from '../planDay';
import { AbsencesField, formatAbsence, getWeekdayName, WeekdaysField } from './DaysOffFields';
import { HomeTownField } from './HomeTownField';

/** Where the date picker starts for a licence without an expiry date. */
const DEFAULT_VALIDITY_DAY_COUNT = 365;

function describeDetails(details: DriverDetails) {
  const { licenceExpiryDate } = details;
  return {
    'Home town': details.homeTown?.name ?? null,
    'Off every week': details.weekdaysOff.map(getWeekdayName).join(', '),
    'Days off': details.absences.map(formatAbsence).join(', '),
    'Licence number': details.licenceNumber,
    'Valid until': licenceExpiryDate && formatDate(fromCalendarDate(licenceExpiryDate)),
  };
}

interface ExpiryFieldProps {
  value: string | null;
  onChange: (date: string | null) => void;
}

function ExpiryField({ value, onChange }: ExpiryFieldProps) {
  const today = toCalendarDate(useNow());
  if (value === null) {
    return (
      <Button
        label="Add the expiry date"
        icon="add"
        variant="secondary"
        size="small"
        onPress={() => onChange(addDays(today, DEFAULT_VALIDITY_DAY_COUNT))}
      />
    );
  }
  return (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <DateTimeField
          label="Valid until"
          mode="date"
          value={fromCalendarDate(value)}
          error={value < today ? 'This licence has expired.' : undefined}
          onChange={(timestamp) => onChange(toCalendarDate(timestamp))}
        />
      </View>
      <View className="pt-1">
        <IconButton
          icon="trash-outline"
          label="Remove the expiry date"
          onPress={() => onChange(null)}
        />
      </View>
    </View>
  );
}

interface DriverProfileFormProps {
  driverId: string;
  driverName: string;
  profile: DriverDetails & RevisionFields;
}

export function DriverProfileForm({ driverId, driverName, profile }: DriverProfileFormProps) {
  const { logisticsOrgId } = useActiveRole().membership;
  const { showSuccess } = useOverlays();
  const closeScreen = useCloseScreen();
  const saveDriverProfile = useCallable('saveDriverProfile');
  const form = useEditForm({
    schema: driverDetailsSchema,
    document: profile,
    defaultValues: {
      ...driverDetailsSchema.parse(profile),
      licenceNumber: profile.licenceNumber ?? '',
    },
    describeDocument: describeDetails,
    onSubmit: async (details, command) => {
      await saveDriverProfile({ ...command, logisticsOrgId, driverId, details });
      showSuccess('Driver profile saved');
      closeScreen();
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title="Driver profile" subtitle={driverName} submitLabel="Save">
      <Controller
        control={control}
        name="homeTown"
        render={({ field }) => <HomeTownField value={field.value} onChange={field.onChange} />}
      />
      <Section title="Off every week">
        <Controller
          control={control}
          name="weekdaysOff"
          render={({ field }) => <WeekdaysField value={field.value} onChange={field.onChange} />}
        />
      </Section>
      <Section title="Other days off">
        <Controller
          control={control}
          name="absences"
          render={({ field, fieldState }) => (
            <>
              <AbsencesField value={field.value} onChange={field.onChange} />
              <FieldError message={fieldState.error?.message} />
            </>
          )}
        />
        <Text variant="label" color="textMuted" className="px-1">
          A day off doesn’t cancel transfers that are already assigned.
        </Text>
      </Section>
      <Section title="Driving licence">
        <FormTextField
          form={form}
          name="licenceNumber"
          label="Licence number"
          icon="card-outline"
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="done"
          Field={InlineLabelField}
        />
        <Controller
          control={control}
          name="licenceExpiryDate"
          render={({ field }) => <ExpiryField value={field.value} onChange={field.onChange} />}
        />
      </Section>
    </FormScreen>
  );
}
