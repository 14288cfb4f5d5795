import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { getPlateLabel, getVehicleName, type ImportPreview } from '@/domain';
import { Divider, IconTile, ListRow, SectionLabel, StatTile, Text } from '@/src/components/ui';

const GROUPS = {
  ready: {
    label: 'New',
    title: 'Ready to import',
    icon: 'checkmark-circle-outline',
    color: 'success',
  },
  duplicates: {
    label: 'Duplicates',
    title: 'Will be skipped',
    icon: 'copy-outline',
    color: 'warning',
  },
  errors: {
    label: 'Errors',
    title: 'To fix in your file',
    icon: 'alert-circle-outline',
    color: 'danger',
  },
} as const;
type GroupName = keyof typeof GROUPS;

const DUPLICATE_REASONS = { plate: 'Plate already listed', vin: 'VIN already listed' };

function groupRows({ rows, errors }: ImportPreview) {
  const groups: Record<GroupName, { title: string; subtitle: string }[]> = {
    ready: [],
    duplicates: [],
    errors: errors.map(({ rowNumber, message }) => ({
      title: rowNumber === null ? 'Can’t import this file' : `Row ${rowNumber}`,
      subtitle: message,
    })),
  };
  for (const { vehicle, duplicateField } of rows) {
    const name = getVehicleName(vehicle);
    const subtitle = duplicateField ? `${name} · ${DUPLICATE_REASONS[duplicateField]}` : name;
    groups[duplicateField ? 'duplicates' : 'ready'].push({
      title: getPlateLabel(vehicle),
      subtitle,
    });
  }
  return groups;
}

/** Opens on the errors if there are any. The tiles switch between the groups. */
export function ImportPreviewList({
  preview,
  header,
}: {
  preview: ImportPreview;
  header: ReactNode;
}) {
  const groups = useMemo(() => groupRows(preview), [preview]);
  const [selectedName, setSelectedName] = useState<GroupName>();
  const defaultName = (['errors', 'ready'] as const).find((name) => groups[name].length > 0);
  const groupName = selectedName ?? defaultName ?? 'duplicates';
  const { title, icon, color } = GROUPS[groupName];

  return (
    <FlashList
      data={groups[groupName]}
      contentContainerStyle={{ paddingHorizontal: 16 }}
      ItemSeparatorComponent={Divider}
      renderItem={({ item }) => (
        <ListRow {...item} leading={<IconTile icon={icon} color={color} />} />
      )}
      ListHeaderComponent={
        <View className="gap-3 py-1">
          {header}
          <View className="flex-row flex-wrap gap-2">
            {(['ready', 'duplicates', 'errors'] as const).map((name) => (
              <StatTile
                key={name}
                {...GROUPS[name]}
                value={groups[name].length}
                onPress={() => setSelectedName(name)}
              />
            ))}
          </View>
          <SectionLabel title={title} color={color} />
        </View>
      }
      ListEmptyComponent={
        <Text variant="label" color="textMuted" className="px-1 py-3">
          None in this file.
        </Text>
      }
    />
  );
}
