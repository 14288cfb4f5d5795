import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { INVOICE_STATUS_LABELS, type InvoiceStatus } from '@/domain';
import { Chip, FilterChip, IconButton, toOptions, type Option } from '@/src/components/ui';
import { DriverChoiceSheet, type DriverChoice } from './DriverChoiceSheet';

const STATUS_OPTIONS: Option<InvoiceStatus | null>[] = [
  { value: null, label: 'Any status' },
  ...toOptions(INVOICE_STATUS_LABELS),
];

interface InvoiceToolbarProps {
  status: InvoiceStatus | null;
  driver: DriverChoice;
  onChangeStatus: (status: InvoiceStatus | null) => void;
  onChangeDriver: (driver: DriverChoice) => void;
}

/** The dispatcher's status and driver filters, and the export button. */
export function InvoiceToolbar({
  status,
  driver,
  onChangeStatus,
  onChangeDriver,
}: InvoiceToolbarProps) {
  const navigation = useNavigation();
  const [isChoosingDriver, setIsChoosingDriver] = useState(false);
  return (
    <View className="flex-row gap-2">
      <View className="flex-1 flex-row flex-wrap gap-2">
        <FilterChip
          label="Status"
          summary={status ? INVOICE_STATUS_LABELS[status] : 'Status'}
          isFiltering={status !== null}
          options={STATUS_OPTIONS}
          value={status}
          onChange={onChangeStatus}
        />
        <Chip
          label={driver.name}
          trailingIcon="chevron-down"
          isSelected={driver.id !== null}
          onPress={() => setIsChoosingDriver(true)}
        />
      </View>
      <IconButton
        icon="download-outline"
        label="Export as CSV"
        onPress={() => navigation.navigate('ExportInvoices')}
      />
      {isChoosingDriver && (
        <DriverChoiceSheet
          value={driver}
          onChange={onChangeDriver}
          onClose={() => setIsChoosingDriver(false)}
        />
      )}
    </View>
  );
}
