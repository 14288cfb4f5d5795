import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DateTimeField, Section } from '@/src/components/ui';
import type { RequestControl } from './requestValues';

export function TimeSection({ control }: { control: RequestControl }) {
  const { field: pickup } = useController({
    control,
    name: 'request.earliestPickup',
    rules: { deps: 'request.deadline' },
  });
  const { field: deadline, fieldState } = useController({ control, name: 'request.deadline' });
  const [isDeadlineEdited, setIsDeadlineEdited] = useState(false);

  /** A `timestamp` at or after an unedited deadline shifts the deadline by the same offset. */
  function changePickup(timestamp: number) {
    if (!isDeadlineEdited && timestamp >= deadline.value) {
      deadline.onChange(timestamp + deadline.value - pickup.value);
    }
    pickup.onChange(timestamp);
  }

  function changeDeadline(timestamp: number) {
    setIsDeadlineEdited(true);
    deadline.onChange(timestamp);
  }

  return (
    <Section title="When">
      <View className="flex-row flex-wrap gap-2">
        <View className="min-w-[45%] max-w-full grow">
          <DateTimeField
            label="Earliest pickup"
            mode="datetime"
            hasChevron={false}
            value={pickup.value}
            onChange={changePickup}
          />
        </View>
        <View className="min-w-[45%] max-w-full grow">
          <DateTimeField
            label="Deadline"
            icon="flag-outline"
            mode="datetime"
            hasChevron={false}
            value={deadline.value}
            error={fieldState.error?.message}
            onChange={changeDeadline}
          />
        </View>
      </View>
    </Section>
  );
}
