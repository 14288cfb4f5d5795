import { useState } from 'react';
import type { AppRole } from '@/domain';
import {
  IconTile,
  ListCard,
  QueryBoundary,
  Section,
  SwitchRow,
  useAction,
} from '@/src/components/ui';
import { useActiveRole, useSession } from '@/src/hooks/useSession';
import { useAppDispatch, useIsOffline } from '@/src/hooks/useStore';
import { updateProfile } from '@/src/sync/actions/accountThunks';
import { useProfile } from './accountHooks';

const EMAIL_SUMMARIES: Record<AppRole, string> = {
  client: 'At every status change',
  driver: 'When a mission is assigned, changed or cancelled',
  dispatcher: 'New requests, changes, problems and damage',
};

export function NotificationSection() {
  const dispatch = useAppDispatch();
  const { user } = useSession();
  const { appRole } = useActiveRole();
  const profile = useProfile();
  const isOffline = useIsOffline();
  const [optimisticValue, setOptimisticValue] = useState<boolean | null>(null);

  // Once the listener has the saved value, a change from another phone must show again.
  if (optimisticValue === profile.data?.emailNotifications) setOptimisticValue(null);
  const save = useAction(async (emailNotifications: boolean) => {
    setOptimisticValue(emailNotifications);
    try {
      await dispatch(updateProfile(user.id, { emailNotifications }));
    } catch (error) {
      setOptimisticValue(null);
      throw error;
    }
  });

  return (
    <Section title="Notifications">
      <QueryBoundary result={profile} subject="your settings">
        {({ emailNotifications }) => (
          <ListCard>
            <SwitchRow
              title="Email updates"
              subtitle={isOffline ? 'Go online to change this' : EMAIL_SUMMARIES[appRole]}
              leading={<IconTile icon="mail-outline" />}
              isOn={optimisticValue ?? emailNotifications}
              isDisabled={isOffline}
              onChange={save.run}
            />
          </ListCard>
        )}
      </QueryBoundary>
    </Section>
  );
}
