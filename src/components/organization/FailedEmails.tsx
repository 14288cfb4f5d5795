import { View } from 'react-native';
import type { EmailFailure, EmailLog } from '@/domain';
import { Button, ListCard, Section, Text, useAction, useOverlays } from '@/src/components/ui';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useActiveRole } from '@/src/hooks/useSession';
import { queryUndeliveredEmails, type EmailFilter } from '@/src/store/queries/organizationQueries';
import { VerifyEmailNotice } from './VerifyEmailNotice';

const FAILURE_LABELS: Record<EmailFailure, string> = {
  rejected: 'Refused. Check the address.',
  outage: 'The mail server was down for a day.',
  not_built: 'Its attachment couldn’t be prepared.',
  rate_limited: 'Too many emails for one day.',
  sender_unverified: 'Your email address isn’t verified.',
};

function FailedEmailRow({ email }: { email: EmailLog }) {
  const { showSuccess } = useOverlays();
  const resendEmail = useCallable('resendEmail');
  const dismissEmail = useCallable('dismissEmail');
  const resend = useAction(async () => {
    await resendEmail({ emailId: email.id });
    showSuccess(`Sending again to ${email.toEmail}`);
  });
  const dismiss = useAction(() => dismissEmail({ emailId: email.id }));

  return (
    <View className="pt-3">
      <Text variant="labelStrong">{email.toEmail}</Text>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        {email.subject}
      </Text>
      <Text variant="caption" color="warning">
        {FAILURE_LABELS[email.failure ?? 'rejected']}
      </Text>
      <View className="flex-row flex-wrap gap-x-6">
        <Button
          label="Send again"
          accessibilityLabel={`Send again to ${email.toEmail}`}
          variant="link"
          size="small"
          isLoading={resend.isRunning}
          onPress={resend.run}
        />
        <Button
          label="Dismiss"
          accessibilityLabel={`Dismiss the email to ${email.toEmail}`}
          variant="link"
          size="small"
          isLoading={dismiss.isRunning}
          onPress={dismiss.run}
        />
      </View>
    </View>
  );
}

/** The undelivered emails that match `filter`. Only a dispatcher sees anything. */
export function FailedEmails({ filter }: { filter: EmailFilter }) {
  const { membership, appRole } = useActiveRole();
  const { data: emails = [], isTruncated } = useDocuments(
    appRole === 'dispatcher' ? queryUndeliveredEmails(membership.logisticsOrgId, filter) : null,
  );
  if (emails.length === 0) return null;

  return (
    <Section title="Undelivered emails" color="warning">
      {emails.some(({ failure }) => failure === 'sender_unverified') && <VerifyEmailNotice />}
      <ListCard>
        {emails.map((email) => (
          <FailedEmailRow key={email.id} email={email} />
        ))}
      </ListCard>
      {isTruncated && (
        <Text variant="caption" color="textMuted" className="px-1">
          Showing the first {emails.length}. Any others appear as you clear these.
        </Text>
      )}
    </Section>
  );
}
