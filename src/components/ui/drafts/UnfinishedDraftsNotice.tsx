import { describeDraft, getDraftId, type Draft } from '@/src/sync/outbox/draft';
import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';

/** "a new expense and a problem report" */
export function formatDraftList(drafts: readonly Draft[]): string {
  const names = drafts.map(describeDraft);
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' and ');
}

interface UnfinishedDraftsNoticeProps {
  drafts: readonly Draft[];
  onOpen: (draft: Draft) => void;
}

/** Names the drafts that the screen's confirmation would lock out. */
export function UnfinishedDraftsNotice({ drafts, onOpen }: UnfinishedDraftsNoticeProps) {
  if (drafts.length === 0) return null;
  return (
    <Notice
      color="warning"
      icon="create-outline"
      title={`You haven’t finished ${formatDraftList(drafts)}`}
      message="A draft is only on this phone. It’s left out unless you finish it first."
    >
      {drafts.map((draft) => (
        <Button
          key={getDraftId(draft)}
          label={`Finish ${describeDraft(draft)}`}
          variant="secondary"
          size="small"
          onPress={() => onOpen(draft)}
        />
      ))}
    </Notice>
  );
}
