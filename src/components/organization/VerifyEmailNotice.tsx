import { useState } from 'react';
import { MAX_UNVERIFIED_ADDRESS_COUNT } from '@/domain';
import { Button, Notice, useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';

/** Offers verification to a sender whom the server has refused with `email_unverified`. */
export function VerifyEmailNotice() {
  const { auth } = useServices();
  const { email } = useSession().user;
  const [isSent, setIsSent] = useState(false);
  const sending = useAction(async () => {
    await auth.sendEmailVerification();
    setIsSent(true);
  });

  return (
    <Notice
      color="accent"
      icon="shield-checkmark-outline"
      title={isSent ? 'Check your inbox' : 'Verify your email address'}
      message={
        isSent
          ? `Open the link sent to ${email}, then try again here.`
          : `Until you do, you can email ${MAX_UNVERIFIED_ADDRESS_COUNT} new people a day.`
      }
    >
      <Button
        label={isSent ? 'Send another link' : 'Send verification link'}
        variant="secondary"
        size="small"
        isLoading={sending.isRunning}
        onPress={sending.run}
      />
    </Notice>
  );
}
