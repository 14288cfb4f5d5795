import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { formatCount, type ImportCorrection, type PreviewRow } from '@/domain';
import { BottomSheet, Divider, Icon, ListRow } from '@/src/components/ui';
import type { RowFix } from './FixRowSheet';
import { ROW_STYLES } from './ImportSummary';

/** A wrong fuel or address recurs, and one correction fits every such row. A plate or a VIN is unique. */
function listRowsToFix(rows: readonly PreviewRow[], row: PreviewRow): PreviewRow[] {
  const { field, text, message } = row.problem ?? {};
  if (text === '' || field === 'plate' || field === 'vin') return [row];
  return rows.filter(({ problem }) => problem?.text === text && problem?.message === message);
}

/** An open question is answered on the screen. An address is the exception: no choice may be right. */
function canFixRow({ problem }: PreviewRow): boolean {
  if (!problem?.field) return false;
  return problem.questionId === null || problem.field.endsWith('Address');
}

interface ImportRowsSheetProps {
  rows: readonly PreviewRow[];
  renderFixSheet: (fix: RowFix) => ReactNode;
  onCorrect: (corrections: ImportCorrection[]) => Promise<void>;
  onClose: () => void;
}

/** Lists every row, those with a problem first. Tapping a problem corrects it. */
export function ImportRowsSheet({
  rows,
  renderFixSheet,
  onCorrect,
  onClose,
}: ImportRowsSheetProps) {
  const [openRow, setOpenRow] = useState<PreviewRow>();
  const sortedRows = [
    ...rows.filter(({ problem }) => problem),
    ...rows.filter(({ problem }) => !problem),
  ];
  const problem = openRow?.problem;
  const field = problem?.field;
  const rowsToFix = openRow ? listRowsToFix(rows, openRow) : [];

  return (
    <BottomSheet title={formatCount(rows.length, 'row')} isScrollable={false} onClose={onClose}>
      <FlashList
        data={sortedRows}
        keyExtractor={({ rowNumber }) => String(rowNumber)}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={Divider}
        renderItem={({ item: row }) => (
          <ListRow
            title={row.title}
            subtitle={[`Row ${row.rowNumber}`, row.description].filter(Boolean).join(' · ')}
            subtitleColor={row.problem ? 'warning' : 'textMuted'}
            leading={
              <Icon name={ROW_STYLES[row.status].icon} color={ROW_STYLES[row.status].color} />
            }
            onPress={canFixRow(row) ? () => setOpenRow(row) : undefined}
          />
        )}
      />
      {openRow &&
        problem &&
        field &&
        renderFixSheet({
          title: `Row ${openRow.rowNumber}`,
          field,
          problem,
          otherRowCount: rowsToFix.length - 1,
          onClose: () => setOpenRow(undefined),
          onSubmit: async (value) => {
            await onCorrect(rowsToFix.map(({ rowNumber }) => ({ rowNumber, field, value })));
            setOpenRow(undefined);
          },
        })}
    </BottomSheet>
  );
}
