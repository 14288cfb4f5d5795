import { useRef, useState } from 'react';
import { isLastEditedBy, toAppErrorData, type EditCommand, type RevisionFields } from '@/domain';
import { useStableId } from '@/src/hooks/useServices';

/** A document's content as the user reads it, by label: `{ 'Drop-off': 'Antwerp' }`. */
export type DocumentDescription = Record<string, string | null>;

/** What someone else changed while the user had the document open. */
export interface DocumentChange {
  editorName: string | undefined;
  fields: { label: string; previousText: string | null; text: string | null }[];
}

function listChangedFields(previous: DocumentDescription, next: DocumentDescription) {
  return Object.keys({ ...previous, ...next })
    .map((label) => ({ label, previousText: previous[label] ?? null, text: next[label] ?? null }))
    .filter(({ previousText, text }) => previousText !== text);
}

/**
 * Sends commands that state the revision which the user saw. After the server refuses one with
 * `revision_conflict`, `change` describes the difference, and the next command states the new
 * revision. `document` is live, and is `undefined` for a form that creates it.
 */
export function useRevisionGuard<Document extends RevisionFields>(
  document: Document | undefined,
  describeDocument: (document: Document) => DocumentDescription,
  { shouldFollowChanges = false } = {},
) {
  const commandId = useStableId();
  const attemptCountRef = useRef(0);
  const [seenDocument, setSeenDocument] = useState(document);
  const [hasConflict, setHasConflict] = useState(false);
  const [change, setChange] = useState<DocumentChange>();

  if (document && !seenDocument) setSeenDocument(document);
  if (document && seenDocument && document.revision > seenDocument.revision) {
    if (hasConflict) {
      const fields = listChangedFields(describeDocument(seenDocument), describeDocument(document));
      setChange({ editorName: document.lastEdit?.editorName, fields });
      setHasConflict(false);
    }
    if (hasConflict || shouldFollowChanges || isLastEditedBy(document, commandId)) {
      setSeenDocument(document);
    }
  }

  async function sendCommand<Result>(
    send: (command: EditCommand & { commandId: string }) => Promise<Result>,
  ): Promise<Result> {
    attemptCountRef.current += 1;
    const expectedRevision = seenDocument?.revision ?? 0;
    try {
      return await send({ commandId, attemptNumber: attemptCountRef.current, expectedRevision });
    } catch (error) {
      if (toAppErrorData(error).code === 'revision_conflict') setHasConflict(true);
      throw error;
    }
  }

  return { change, commandId, seenDocument, sendCommand };
}
