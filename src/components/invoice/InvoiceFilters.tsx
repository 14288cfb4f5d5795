import { useState } from 'react';
import { View } from 'react-native';
import { INVOICE_STATUS_LABELS, type Invoice, type InvoiceKind } from '@/domain';
import { Chip, CountTile, FilterChip, toOptions, type Option } from '@/src/components/ui';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryInvoiceCount, type InvoiceFilter } from '@/src/store/queries/invoiceQueries';
import { COUNTERPARTY_LABELS, CounterpartySheet, type Counterparty } from './CounterpartySheet';
import { INVOICE_STATUS_STYLES, useToday } from './invoiceHooks';

export interface InvoiceSelection {
  status: InvoiceFilter['status'];
  counterparty: Counterparty | null;
}

const TILES = {
  driver: [
    { status: 'draft', label: 'Drafts' },
    { status: 'issued', label: 'To pay' },
    { status: 'paid', label: 'Paid' },
  ],
  client: [
    { status: 'draft', label: 'Drafts' },
    { status: 'issued', label: 'Unpaid' },
    { status: 'overdue', label: 'Overdue' },
  ],
} as const;

const STATUS_LABELS = { ...INVOICE_STATUS_LABELS, overdue: 'Overdue' };

function getStatusOptions(kind: InvoiceKind): Option<InvoiceFilter['status']>[] {
  const options = kind === 'client' ? toOptions(STATUS_LABELS) : toOptions(INVOICE_STATUS_LABELS);
  return [{ value: null, label: 'Any status' }, ...options];
}

interface InvoiceFiltersProps {
  kind: InvoiceKind;
  selection: InvoiceSelection;
  /** The live list below the filters. Any change to it recounts the tiles. */
  listedInvoices: Invoice[] | undefined;
  onChange: (selection: InvoiceSelection) => void;
}

export function InvoiceFilters({ kind, selection, listedInvoices, onChange }: InvoiceFiltersProps) {
  const { logisticsOrgId } = useActiveRole().membership;
  const today = useToday();
  const [isChoosingCounterparty, setIsChoosingCounterparty] = useState(false);
  const { status, counterparty } = selection;
  const counterpartyId = counterparty?.id ?? null;

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {TILES[kind].map((tile) => (
          <CountTile
            key={tile.status}
            label={tile.label}
            icon={`${INVOICE_STATUS_STYLES[tile.status].icon}-outline`}
            color={INVOICE_STATUS_STYLES[tile.status].color}
            query={queryInvoiceCount(
              logisticsOrgId,
              { kind, status: tile.status, counterpartyId },
              today,
            )}
            refreshKey={listedInvoices}
            onPress={() =>
              onChange({ counterparty, status: tile.status === status ? null : tile.status })
            }
          />
        ))}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <FilterChip
          label="Status"
          summary={status ? STATUS_LABELS[status] : 'Status'}
          isFiltering={status !== null}
          options={getStatusOptions(kind)}
          value={status}
          onChange={(newStatus) => onChange({ counterparty, status: newStatus })}
        />
        <Chip
          label={counterparty?.name ?? COUNTERPARTY_LABELS[kind].all}
          trailingIcon="chevron-down"
          isSelected={counterparty !== null}
          onPress={() => setIsChoosingCounterparty(true)}
        />
      </View>
      {isChoosingCounterparty && (
        <CounterpartySheet
          kind={kind}
          value={counterparty}
          onChange={(newCounterparty) => onChange({ status, counterparty: newCounterparty })}
          onClose={() => setIsChoosingCounterparty(false)}
        />
      )}
    </>
  );
}
