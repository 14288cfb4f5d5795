import { useState } from 'react';
import { Pressable, View } from 'react-native';
import {
  FIELD_SEPARATORS,
  IMPORT_FIELD_LABELS,
  IMPORT_FORMATS,
  type ColumnMapping,
  type ImportColumn,
  type ImportField,
  type ImportKind,
} from '@/domain';
import { Icon, OptionSheet, Text, type Option } from '@/src/components/ui';

const UNUSED_LABEL = 'Not imported';

function ColumnMapRow({ column, onPress }: { column: ImportColumn; onPress: () => void }) {
  const { heading, sample, field } = column;
  const label = field ? IMPORT_FIELD_LABELS[field] : UNUSED_LABEL;
  const fieldClass = field ? 'border-solid bg-field' : 'border-dashed bg-background';
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-[4]">
        <Text variant="labelStrong" color={field ? 'text' : 'textMuted'} numberOfLines={1}>
          {heading}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {sample || 'Empty'}
        </Text>
      </View>
      <Icon
        name={field ? 'arrow-forward' : 'close'}
        size={16}
        color={field ? 'accent' : 'textMuted'}
      />
      <View className="flex-[5]">
        <Pressable
          role="button"
          aria-label={`${heading}: ${label}`}
          onPress={onPress}
          className={`min-h-12 flex-row items-center gap-1 rounded-field border border-borderStrong px-3 py-1 active:opacity-70 ${fieldClass}`}
        >
          <Text variant="labelStrong" color={field ? 'text' : 'textMuted'} className="flex-1">
            {label}
          </Text>
          <Icon name="chevron-down" size={16} />
        </Pressable>
      </View>
    </View>
  );
}

/** A field that only one column can fill moves to the column at `columnIndex`. */
function assignField(
  columns: readonly ImportColumn[],
  columnIndex: number,
  field: ImportField | null,
): ColumnMapping {
  const isExclusive = field !== null && FIELD_SEPARATORS[field] === undefined;
  return columns.map((column, index) => {
    if (index === columnIndex) return field;
    return isExclusive && column.field === field ? null : column.field;
  });
}

interface ColumnMapProps {
  kind: ImportKind;
  columns: readonly ImportColumn[];
  onChange: (columnMapping: ColumnMapping) => void;
}

/** Shows each column of the file with a sample value and the field that it fills. */
export function ColumnMap({ kind, columns, onChange }: ColumnMapProps) {
  const [openIndex, setOpenIndex] = useState(-1);
  const openColumn = columns[openIndex];
  const options: Option<ImportField | null>[] = [
    { value: null, label: UNUSED_LABEL },
    ...IMPORT_FORMATS[kind].fields.map((field) => ({
      value: field,
      label: IMPORT_FIELD_LABELS[field],
    })),
  ];

  return (
    <View className="gap-2">
      <View className="flex-row gap-8">
        <Text variant="overline" color="textMuted" className="flex-[4]">
          In your file
        </Text>
        <Text variant="overline" color="textMuted" className="flex-[5]">
          Import as
        </Text>
      </View>
      {columns.map((column, index) => (
        <ColumnMapRow key={index} column={column} onPress={() => setOpenIndex(index)} />
      ))}
      {openColumn && (
        <OptionSheet
          label={`Import “${openColumn.heading}” as`}
          options={options}
          value={openColumn.field}
          onChange={(field) => onChange(assignField(columns, openIndex, field))}
          onClose={() => setOpenIndex(-1)}
        />
      )}
    </View>
  );
}
