import { View } from 'react-native';
import type { Invoice, InvoiceStatus } from '../../../domain';
import { useDocumentCount } from '../../hooks/data/useDocumentCount';
import { useActiveRole } from '../../hooks/useSession';
import { INVOICE_COUNT_LIMIT, queryInvoiceCount } from '../../store/queries/invoiceQueries';
import { StatTile } from '../ui';
import { INVOICE_STATUS_STYLES } from './InvoiceStatusChip';

interface InvoiceCountTilesProps {
  driverId: string | null;
  /** The live list below the tiles. Any change to it recounts. */
  listedInvoices: Invoice[] | undefined;
  onSelect: (status: InvoiceStatus) => void;
}

function CountTile({
  status,
  label,
  ...tiles
}: InvoiceCountTilesProps & { status: InvoiceStatus; label: string }) {
  const { logisticsOrgId } = useActiveRole().membership;
  const query = queryInvoiceCount(logisticsOrgId, { status, driverId: tiles.driverId });
  const count = useDocumentCount(query, tiles.listedInvoices);
  const { color, icon } = INVOICE_STATUS_STYLES[status];
  return (
    <StatTile
      label={label}
      value={count === INVOICE_COUNT_LIMIT ? `${count - 1}+` : count}
      icon={`${icon}-outline`}
      color={color}
      onPress={() => tiles.onSelect(status)}
    />
  );
}

export function InvoiceCountTiles(props: InvoiceCountTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <CountTile status="draft" label="Drafts" {...props} />
      <CountTile status="issued" label="To pay" {...props} />
      <CountTile status="paid" label="Paid" {...props} />
    </View>
  );
}
