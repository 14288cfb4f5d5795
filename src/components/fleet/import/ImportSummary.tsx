import { Pressable, View } from 'react-native';
import type { PreviewRow } from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import { colors } from '@/src/theme/colors';

export const ROW_STYLES = {
  problem: { color: 'warning', icon: 'alert-circle' },
  new: { color: 'success', icon: 'checkmark-circle' },
  update: { color: 'accent', icon: 'add-circle' },
  skipped: { color: 'textMuted', icon: 'remove-circle-outline' },
} as const;

const MAX_SEGMENT_COUNT = 40;
const MAX_LISTED_PROBLEM_COUNT = 2;

/** One segment for each row. In a long file, a segment covers several rows and shows any problem. */
function RowStrip({ rows }: { rows: readonly PreviewRow[] }) {
  const rowsPerSegment = Math.ceil(rows.length / MAX_SEGMENT_COUNT);
  const statuses = Array.from({ length: Math.ceil(rows.length / rowsPerSegment) }, (_, index) => {
    const segmentRows = rows.slice(index * rowsPerSegment, (index + 1) * rowsPerSegment);
    return (segmentRows.find(({ problem }) => problem) ?? segmentRows[0])?.status ?? 'skipped';
  });
  return (
    <View className="flex-row gap-[3px]" aria-hidden>
      {statuses.map((status, index) => (
        <View
          key={index}
          className={`h-3.5 flex-1 rounded ${status === 'problem' ? 'opacity-100' : 'opacity-50'}`}
          style={{ backgroundColor: colors[ROW_STYLES[status].color] }}
        />
      ))}
    </View>
  );
}

interface ImportSummaryProps {
  rows: readonly PreviewRow[];
  /** A fact about the ready rows, such as their total price. */
  caption?: string;
  onPress: () => void;
}

export function ImportSummary({ rows, caption, onPress }: ImportSummaryProps) {
  const problemRows = rows.filter(({ status }) => status === 'problem');
  const skippedCount = rows.filter(({ status }) => status === 'skipped').length;
  const readyCount = rows.length - problemRows.length - skippedCount;
  const unlistedCount = problemRows.length - MAX_LISTED_PROBLEM_COUNT;

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="gap-2 rounded-tile border border-border bg-card px-4 py-3 active:opacity-70"
    >
      <View className="flex-row items-center gap-2">
        <Text
          variant="bodyStrong"
          color={readyCount > 0 ? 'success' : 'textSecondary'}
          className="flex-1"
        >
          {readyCount.toLocaleString()} ready
          {problemRows.length > 0 && (
            <Text variant="bodyStrong" color="warning">
              , {problemRows.length.toLocaleString()} {problemRows.length === 1 ? 'needs' : 'need'}{' '}
              attention
            </Text>
          )}
          {skippedCount > 0 && (
            <Text color="textMuted">, {skippedCount.toLocaleString()} skipped</Text>
          )}
        </Text>
        <Icon name="chevron-forward" />
      </View>
      <RowStrip rows={rows} />
      {problemRows.slice(0, MAX_LISTED_PROBLEM_COUNT).map(({ rowNumber, description }) => (
        <Text key={rowNumber} variant="caption" color="textSecondary" numberOfLines={2}>
          <Text variant="captionStrong" color="warning">
            Row {rowNumber}
          </Text>{' '}
          {description}
        </Text>
      ))}
      {unlistedCount > 0 && (
        <Text variant="caption" color="textMuted">
          And {unlistedCount.toLocaleString()} more. Tap to fix them.
        </Text>
      )}
      {caption !== undefined && (
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      )}
    </Pressable>
  );
}
