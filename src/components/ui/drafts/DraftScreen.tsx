import type { ReactNode } from 'react';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { Button } from '../controls/Button';
import { FieldError, INVALID_FORM_MESSAGE } from '../fields/fieldParts';
import { useOverlays } from '../overlays/OverlayContext';
import { NavHeader } from '../structure/NavHeader';
import { ActionBar, Screen } from '../structure/Screen';
import { SaveFailureNotice, SaveIndicator } from './SaveIndicator';

interface DraftScreenProps {
  title: string;
  subtitle: string;
  draft: { isDirty: boolean; discard: () => void };
  hasErrors: boolean;
  submitLabel: string;
  onSubmit: () => void;
  children: ReactNode;
}

/** A form that saves as it is filled in, so it closes without a discard prompt. */
export function DraftScreen(props: DraftScreenProps) {
  const { title, subtitle, draft, hasErrors, submitLabel, onSubmit, children } = props;
  const closeScreen = useCloseScreen();
  const { confirm } = useOverlays();

  async function discardDraft() {
    const isConfirmed = await confirm({
      title: 'Discard this draft?',
      message: 'What you entered here will be deleted from this phone.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    draft.discard();
    closeScreen();
  }

  return (
    <Screen
      header={
        <NavHeader
          title={title}
          subtitle={subtitle}
          backAction="close"
          trailing={draft.isDirty && <SaveIndicator savedLabel="Draft saved" />}
        />
      }
      footer={
        <ActionBar>
          {hasErrors && <FieldError message={INVALID_FORM_MESSAGE} />}
          <Button label={submitLabel} onPress={onSubmit} />
        </ActionBar>
      }
    >
      <SaveFailureNotice />
      {children}
      {draft.isDirty && (
        <Button label="Discard draft" variant="link" size="small" onPress={discardDraft} />
      )}
    </Screen>
  );
}
