import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { InvoiceStatus } from '@/domain';
import { ALL_DRIVERS } from '@/src/components/invoice/DriverChoiceSheet';
import { InvoiceCard } from '@/src/components/invoice/InvoiceCard';
import { InvoiceCountTiles } from '@/src/components/invoice/InvoiceCountTiles';
import { InvoiceToolbar } from '@/src/components/invoice/InvoiceToolbar';
import { ActionBar, AppHeader, Button, EmptyState, QueryList, Screen } from '@/src/components/ui';
import { formatPeriod } from '@/src/formatting/dates';
import { usePagedDocuments } from '@/src/hooks/data/usePagedDocuments';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryInvoices } from '@/src/store/queries/invoiceQueries';

export function CompanyInvoicesScreen() {
  const navigation = useNavigation();
  const { logisticsOrgId } = useActiveRole().membership;
  const [status, setStatus] = useState<InvoiceStatus | null>(null);
  const [driver, setDriver] = useState(ALL_DRIVERS);
  const result = usePagedDocuments(queryInvoices(logisticsOrgId, { status, driverId: driver.id }));
  const isFiltering = status !== null || driver.id !== null;

  function clearFilters() {
    setStatus(null);
    setDriver(ALL_DRIVERS);
  }

  /** A filter could hide the new drafts. */
  function openGenerator() {
    clearFilters();
    navigation.navigate('GenerateInvoices');
  }

  return (
    <Screen
      header={<AppHeader title="Invoices" />}
      isScrollable={false}
      footer={
        <ActionBar variant="plain">
          <Button label="Generate invoices" icon="add" onPress={openGenerator} />
        </ActionBar>
      }
    >
      <QueryList
        result={result}
        subject="invoices"
        header={
          <>
            <InvoiceCountTiles
              driverId={driver.id}
              listedInvoices={result.data}
              onSelect={(tileStatus) => setStatus(tileStatus === status ? null : tileStatus)}
            />
            <InvoiceToolbar
              status={status}
              driver={driver}
              onChangeStatus={setStatus}
              onChangeDriver={setDriver}
            />
          </>
        }
        emptyState={
          isFiltering ? (
            <EmptyState
              icon="funnel-outline"
              title="No matching invoices"
              message="Try another status or driver."
            >
              <Button label="Show all" variant="secondary" size="small" onPress={clearFilters} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="receipt-outline"
              title="No invoices yet"
              message="Generate them from your drivers’ completed missions and expenses."
            />
          )
        }
        renderItem={(invoice) => (
          <InvoiceCard
            invoice={invoice}
            title={invoice.driver.name}
            subtitle={formatPeriod(invoice)}
          />
        )}
      />
    </Screen>
  );
}
