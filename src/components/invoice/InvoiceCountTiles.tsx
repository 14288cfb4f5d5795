import { View } from 'react-native';
import type { Invoice, InvoiceStatus } from '@/domain';
import { CountTile } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryInvoiceCount } from '@/src/store/queries/invoiceQueries';
import { INVOICE_STATUS_STYLES } from './InvoiceStatusChip';

const TILES = [
  { status: 'draft', label: 'Drafts' },
  { status: 'issued', label: 'To pay' },
  { status: 'paid', label: 'Paid' },
] as const;

interface InvoiceCountTilesProps {
  driverId: string | null;
  /** The live list below the tiles. Any change to it recounts. */
  listedInvoices: Invoice[] | undefined;
  onSelect: (status: InvoiceStatus) => void;
}

export function InvoiceCountTiles({ driverId, listedInvoices, onSelect }: InvoiceCountTilesProps) {
  const { logisticsOrgId } = useActiveRole().membership;
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ status, label }) => (
        <CountTile
          key={status}
          label={label}
          icon={`${INVOICE_STATUS_STYLES[status].icon}-outline`}
          color={INVOICE_STATUS_STYLES[status].color}
          query={queryInvoiceCount(logisticsOrgId, { status, driverId })}
          refreshKey={listedInvoices}
          onPress={() => onSelect(status)}
        />
      ))}
    </View>
  );
}
