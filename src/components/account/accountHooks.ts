import { AppError } from '@/domain';
import { useAction } from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useQueueCounts } from '@/src/hooks/driver/useQueueCounts';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';
import { queryUser } from '@/src/store/queries/sessionQueries';

export function useProfile() {
  return useDocument(queryUser(useSession().user.id));
}

/** Returns the profile's name, or the name from sign-up until the profile has loaded. */
export function useFullName(): string {
  const { user } = useSession();
  return useProfile().data?.fullName ?? user.fullName;
}

/** A former driver has no Invoices tab, and still needs their invoices. */
export function useIsFormerDriver(): boolean {
  return useSession().memberships.some(({ status, canDrive }) => status === 'removed' && canDrive);
}

/** The number of photos, records and status changes that exist only on this phone. */
export function useUnsentWorkCount(): number {
  return useQueueCounts().itemCount;
}

export function useOpenPrivacyPolicy() {
  const { links, privacyPolicyUrl } = useServices();
  return useAction(async () => {
    if (await links.openUrl(privacyPolicyUrl)) return;
    throw new AppError('browser_unavailable', 'No app handles privacyPolicyUrl.');
  }).run;
}
