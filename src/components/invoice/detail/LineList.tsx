import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getLineId, type InvoiceLine } from '@/domain';
import { Divider, SectionLabel } from '@/src/components/ui';

const SECTION_TITLES = { fee: 'Missions', expense: 'Expenses' };
const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };

/** The default anchoring would push the header off screen when a notice appears in it. */
const SCROLL_ANCHORING = { disabled: true };

interface SectionRow {
  line: InvoiceLine;
  index: number;
  sectionLength: number;
}

function getSectionRows(lines: readonly InvoiceLine[], kind: InvoiceLine['kind']): SectionRow[] {
  const sectionLines = lines.filter((line) => line.kind === kind);
  return sectionLines.map((line, index) => ({ line, index, sectionLength: sectionLines.length }));
}

/** Draws one row's slice of its section's card, so that the rows can be virtualized. */
function CardSlice({ row, children }: { row: SectionRow; children: ReactElement }) {
  const isFirst = row.index === 0;
  const topClass = isFirst ? 'rounded-t-card border-t' : '';
  const bottomClass = row.index === row.sectionLength - 1 ? 'mb-4 rounded-b-card border-b' : '';
  return (
    <View className="gap-2">
      {isFirst && <SectionLabel title={SECTION_TITLES[row.line.kind]} count={row.sectionLength} />}
      <View className={`border-x border-border bg-card px-4 ${topClass} ${bottomClass}`}>
        {!isFirst && <Divider />}
        {children}
      </View>
    </View>
  );
}

interface LineListProps {
  lines: readonly InvoiceLine[];
  renderLine: (line: InvoiceLine) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Lists fees, then expenses. It fills its parent. */
export function LineList({ lines, renderLine, header, footer }: LineListProps) {
  const rows = [...getSectionRows(lines, 'fee'), ...getSectionRows(lines, 'expense')];
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => getLineId(row.line)}
      getItemType={(row) => row.line.kind}
      renderItem={({ item }) => <CardSlice row={item}>{renderLine(item.line)}</CardSlice>}
      ListHeaderComponent={header && <View className="gap-3 pb-4">{header}</View>}
      ListFooterComponent={footer && <View className="gap-4">{footer}</View>}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
}
