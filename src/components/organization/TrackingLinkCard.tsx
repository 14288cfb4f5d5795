import { useState } from 'react';
import {
  getRouteName,
  getVehicleName,
  isTrackingLinkExpired,
  TRACKING_LINK_VALIDITY_DAYS,
  type Mission,
  type TrackingLink,
} from '@/domain';
import {
  BottomSheet,
  Button,
  Card,
  IconText,
  IconTile,
  ListCard,
  ListRow,
  Notice,
  QueryBoundary,
  useAction,
  useOverlays,
} from '@/src/components/ui';
import { formatDateTime } from '@/src/formatting/dates';
import { useDocuments } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import { useActiveRole } from '@/src/hooks/useSession';
import { useIsOffline } from '@/src/hooks/useStore';
import { queryTrackingLink } from '@/src/store/queries/organizationQueries';

function ActiveLinkNotice({ link }: { link: TrackingLink }) {
  const { confirm, showSuccess } = useOverlays();
  const revokeTrackingLink = useCallable('revokeTrackingLink');
  const revoke = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Revoke this link?',
      message: 'It stops working for everyone who has it. Sharing again makes a new one.',
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await revokeTrackingLink({ missionId: link.id, token: link.token });
    showSuccess('Link revoked');
  });

  return (
    <Notice
      color="success"
      icon="link"
      title="A link is active"
      message={`Since ${formatDateTime(link.createdAt)}`}
    >
      <Button
        label="Revoke link"
        variant="danger"
        size="small"
        isLoading={revoke.isRunning}
        onPress={revoke.run}
      />
    </Notice>
  );
}

function TrackingLinkSheet({ mission, onClose }: { mission: Mission; onClose: () => void }) {
  const { sharing } = useServices();
  const isOffline = useIsOffline();
  const links = useDocuments(queryTrackingLink(mission.id));
  const shareTrackingLink = useCallable('shareTrackingLink');
  const share = useAction(async () => {
    const { url } = await shareTrackingLink({ missionId: mission.id });
    await sharing.shareText(
      `Follow the ${getVehicleName(mission.vehicle)} from ${getRouteName(mission)}: ${url}`,
    );
  });
  const { contactEmail } = mission.drop;
  const isEmailPending =
    contactEmail !== null && mission.departureInspectionId === null && mission.endedAt === null;

  return (
    <BottomSheet
      title="Tracking link"
      subtitle="For someone without an account"
      onClose={onClose}
      footer={
        <Button
          label={isOffline ? 'Go online to share' : 'Share link'}
          icon="share-outline"
          isLoading={share.isRunning}
          isDisabled={isOffline}
          onPress={share.run}
        />
      }
    >
      <QueryBoundary result={links} subject="the link">
        {([link]) => link && <ActiveLinkNotice link={link} />}
      </QueryBoundary>
      <Card>
        <IconText
          icon="eye-outline"
          iconColor="accent"
          text="Shows the status, the estimated arrival, towns passed and, after delivery, the report."
        />
        <IconText
          icon="eye-off-outline"
          iconColor="accent"
          text="Never shows the exact position, a price or the driver’s number."
        />
        <IconText
          icon="time-outline"
          iconColor="accent"
          text={`Stops working ${TRACKING_LINK_VALIDITY_DAYS} days after the transfer ends.`}
        />
        {isEmailPending && (
          <IconText
            icon="mail-outline"
            iconColor="accent"
            text={`${contactEmail} gets it by email at pickup.`}
          />
        )}
      </Card>
    </BottomSheet>
  );
}

/** The entry to a mission's public link, for its client and its dispatchers. */
export function TrackingLinkCard({ mission }: { mission: Mission }) {
  const { appRole } = useActiveRole();
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (appRole === 'driver' || isTrackingLinkExpired(mission, now)) return null;

  return (
    <>
      <ListCard>
        <ListRow
          title="Tracking link"
          subtitle="For someone without an account"
          leading={<IconTile icon="link-outline" />}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && <TrackingLinkSheet mission={mission} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
