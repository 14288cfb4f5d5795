import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  formatMoney,
  getLineId,
  getLineSections,
  sumLineCents,
  type Invoice,
  type InvoiceLine,
  type LineSection,
} from '@/domain';
import { Text } from '@/src/components/ui';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 4, paddingBottom: 16 };

/** The default anchoring would push the header off screen when a notice appears in it. */
const SCROLL_ANCHORING = { disabled: true };

function SectionHeader({ section, currency }: { section: LineSection; currency: string }) {
  return (
    <View className="flex-row justify-between gap-3 pt-4">
      <Text variant="overline" color="textMuted" role="heading" className="shrink">
        {`${section.title} · ${section.lines.length}`}
      </Text>
      <Text variant="caption" color="textMuted">
        {formatMoney(sumLineCents(section.lines), currency)}
      </Text>
    </View>
  );
}

interface LineListProps {
  invoice: Invoice;
  lines: readonly InvoiceLine[];
  renderLine: (line: InvoiceLine) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** Lists `lines` in the sections of `invoice`. It fills its parent. */
export function LineList({ invoice, lines, renderLine, header, footer }: LineListProps) {
  const rows = getLineSections(lines, invoice.kind).flatMap((section) => [
    section,
    ...section.lines,
  ]);
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => ('title' in row ? row.title : getLineId(row))}
      getItemType={(row) => ('title' in row ? 'section' : row.kind)}
      renderItem={({ item: row }) =>
        'title' in row ? (
          <SectionHeader section={row} currency={invoice.currency} />
        ) : (
          renderLine(row)
        )
      }
      ListHeaderComponent={header && <View className="gap-3">{header}</View>}
      ListFooterComponent={footer && <View className="gap-4 pt-4">{footer}</View>}
      contentContainerStyle={CONTENT_STYLE}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
}
