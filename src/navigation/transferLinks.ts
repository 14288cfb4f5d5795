import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppError, getAppRoles, parseTransferAppUrl, type TransferLink } from '@/domain';
import { useOverlays } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { useSession } from '@/src/hooks/useSession';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { pendingLinkChanged, roleSelected } from '@/src/store/session/sessionSlice';

/** Keeps each transfer link that opens the app, until `PendingLinkHandler` can follow it. */
export function useIncomingLinks(): void {
  const dispatch = useAppDispatch();
  const { links } = useServices();
  useEffect(
    () =>
      links.watchIncomingUrls((url) => {
        const link = parseTransferAppUrl(url);
        if (link) dispatch(pendingLinkChanged(link));
      }),
    [dispatch, links],
  );
}

/** Selecting the link's role replaces the navigator, whose new handler then opens the mission. */
export function PendingLinkHandler() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { confirm, showError } = useOverlays();
  const { memberships, activeRole } = useSession();
  const pendingLink = useAppSelector((state) => state.session.pendingLink);

  /** A switch discards every open screen, and with it any form's input. */
  async function confirmSwitch(organizationName: string): Promise<boolean> {
    if (!navigation.canGoBack()) return true;
    return confirm({
      title: `Switch to ${organizationName}?`,
      message: 'This transfer opens there. Anything that you haven’t saved here is discarded.',
      confirmLabel: 'Switch and open',
    });
  }

  const followLink = useEffectEvent(async (link: TransferLink) => {
    const { organizationId, missionId } = link;
    const membership = memberships.find(
      (candidate) => candidate.organizationId === organizationId && candidate.status === 'active',
    );
    if (!membership) {
      dispatch(pendingLinkChanged(null));
      showError(new AppError('link_unavailable', `No membership in ${organizationId}.`));
      return;
    }

    const appRoles = getAppRoles(membership);
    const appRole = appRoles.includes(link.appRole) ? link.appRole : appRoles[0];
    if (activeRole?.membership.id === membership.id && activeRole.appRole === appRole) {
      dispatch(pendingLinkChanged(null));
      navigation.dispatch(StackActions.push('MissionDetail', { missionId }));
    } else if (await confirmSwitch(membership.organizationName)) {
      dispatch(roleSelected({ organizationId, appRole }));
    } else {
      dispatch(pendingLinkChanged(null));
    }
  });
  useEffect(() => {
    if (pendingLink) void followLink(pendingLink);
  }, [pendingLink]);

  return null;
}
