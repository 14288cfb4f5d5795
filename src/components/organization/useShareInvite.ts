import type { Invite } from '@/domain';
import { useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';

/** Returns a function that opens the share sheet with an invite to `organizationName`. */
export function useShareInvite(organizationName: string) {
  const { sharing } = useServices();
  // The code comes first, which is where `normalizeInviteCode` looks in a pasted message.
  return useAction(({ email, inviteCode }: Pick<Invite, 'email' | 'inviteCode'>) =>
    sharing.shareText(
      `Your Keyroute invite code is ${inviteCode}. To join ${organizationName}, sign in or create an account as ${email}, and enter the code.`,
    ),
  ).run;
}
