import { View } from 'react-native';
import { Text } from '../display/Text';
import { Notice } from '../feedback/Notice';
import { useAnnouncement } from '../feedback/useAnnouncement';
import type { DocumentChange } from './useRevisionGuard';

const EMPTY_TEXT = 'None';

/** Shows who changed a document while the user had it open, with the old and the new values. */
export function ChangeNotice({ change }: { change: DocumentChange }) {
  const title = `${change.editorName ?? 'Someone else'} changed this meanwhile`;
  useAnnouncement(title);
  return (
    <Notice color="warning" icon="git-compare-outline" title={title}>
      <View role="alert" className="gap-1">
        {change.fields.map(({ label, previousText, text }) => (
          <Text
            key={label}
            variant="label"
            color="textSecondary"
            numberOfLines={3}
            aria-label={`${label} was ${previousText || EMPTY_TEXT}, and is now ${text || EMPTY_TEXT}`}
          >
            {label}:{' '}
            <Text variant="label" color="textMuted" className="line-through">
              {previousText || EMPTY_TEXT}
            </Text>
            {' → '}
            <Text variant="labelStrong">{text || EMPTY_TEXT}</Text>
          </Text>
        ))}
      </View>
    </Notice>
  );
}
