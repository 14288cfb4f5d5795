import { z } from 'zod';
import { formatMoney, getFirstName, type Invoice } from '@/domain';
import { FormSheet, Text, useAppForm, useOverlays, useRevisionGuard } from '@/src/components/ui';
import { useCallable } from '@/src/hooks/data/useCallable';
import { describeDraft } from '../invoiceHooks';
import { MissingAddressNotice } from './MissingAddressNotice';

function describeDelivery(draft: Invoice): string {
  if (draft.kind === 'driver') return `${getFirstName(draft.driver.name)} can see it`;
  return `is emailed to ${draft.client.email ?? `the admins of ${draft.client.name}`}`;
}

/** Confirms the total that it shows. If a colleague changes the draft, it asks again. */
export function IssueSheet({ draft, onClose }: { draft: Invoice; onClose: () => void }) {
  const { showSuccess } = useOverlays();
  const issueInvoice = useCallable('issueInvoice');
  const { change, seenDocument = draft, sendCommand } = useRevisionGuard(draft, describeDraft);
  const form = useAppForm({
    schema: z.object({}),
    defaultValues: {},
    onSubmit: async () => {
      await sendCommand(({ expectedRevision }) =>
        issueInvoice({ invoiceId: draft.id, expectedRevision }),
      );
      onClose();
      showSuccess('Invoice issued');
    },
  });

  return (
    <FormSheet
      title={`Issue this invoice for ${formatMoney(seenDocument.totalCents, draft.currency)}?`}
      form={form}
      change={change}
      submitLabel="Issue"
      onClose={onClose}
    >
      <Text color="textSecondary">
        {`It gets the next number, and ${describeDelivery(draft)}. After that, only a credit note can correct it.`}
      </Text>
      <MissingAddressNotice draft={draft} onLeave={onClose} />
    </FormSheet>
  );
}
