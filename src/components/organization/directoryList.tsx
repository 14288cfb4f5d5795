import { View } from 'react-native';
import { Divider, ListRow, Notice, type ListRowProps } from '@/src/components/ui';

/** A row of a compact list of people or companies. */
export function DirectoryRow(props: ListRowProps) {
  return (
    <View className="px-1">
      <ListRow {...props} />
      <Divider />
    </View>
  );
}

/** For a list whose query has reached its limit. `subject` is a plural noun. */
export function TruncationNotice({ subject, count }: { subject: string; count: number }) {
  return (
    <Notice
      color="warning"
      icon="list-outline"
      title={`Not all ${subject} are shown`}
      message={`This list, its counts and its search cover ${count.toLocaleString()} of them.`}
    />
  );
}
