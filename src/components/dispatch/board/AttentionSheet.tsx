import { useState } from 'react';
import { View } from 'react-native';
import { snoozableReasonSchema, type AttentionReason } from '@/domain';
import {
  BottomSheet,
  Button,
  Text,
  useAction,
  usePhoneCall,
  type ButtonProps,
} from '@/src/components/ui';
import { useDocument } from '@/src/hooks/data/documentHooks';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useIsOffline } from '@/src/hooks/useStore';
import { queryMission } from '@/src/store/queries/missionQueries';
import { AssignSheet } from '../assign/AssignSheet';
import { EndTransferSheet } from '../exceptions/EndTransferSheet';
import { MarkPhotosFailedSheet } from '../exceptions/MarkPhotosFailedSheet';
import { PendingChanges } from '../exceptions/PendingChanges';
import { getAttentionSubtitle, getAttentionTitle } from './describeAttention';
import type { AttentionItem } from './useAttentionItems';

const EXPLANATIONS: Partial<Record<AttentionReason, string>> = {
  late: 'The deadline has passed. Agree a new one with the client.',
  late_pickup: 'The car hasn’t been picked up, so it can no longer arrive by the deadline.',
  unacknowledged: 'The driver hasn’t confirmed this change in the app. Call them to be sure.',
  unaccepted: 'The driver hasn’t accepted or declined this transfer.',
  stale_position: 'The driver’s phone has no signal, or isn’t sharing its location.',
  unsigned:
    'The car was delivered, but a signature is missing. If nobody will sign, end the transfer.',
  uploads_pending:
    'The transfer completes once the driver’s phone has sent its photos. Ask them to open the app.',
};

interface AttentionSheetProps {
  item: AttentionItem;
  now: number;
  onNavigate: (screen: 'MissionDetail' | 'EditRequest') => void;
  onClose: () => void;
}

/** Explains an item that no flag stands for, with the actions that clear it. */
export function AttentionSheet({ item, now, onNavigate, onClose }: AttentionSheetProps) {
  const { reason } = item;
  // `item` is as it was when tapped, and a command with its revision would be refused after an edit.
  const mission = useDocument(queryMission(item.id)).data ?? item.mission;
  const { id: missionId, assignmentId, revision, driverName, driverPhone } = mission;
  const isOffline = useIsOffline();
  const callPhone = usePhoneCall();
  const acknowledgeChanges = useCallable('acknowledgeChanges');
  const snoozeAttention = useCallable('snoozeAttention');
  const [sheet, setSheet] = useState<'assign' | 'end' | 'photos'>();
  const closeSheet = () => setSheet(undefined);

  const snoozableReason = snoozableReasonSchema.safeParse(reason).data;
  const dismissal = useAction(async () => {
    if (snoozableReason) await snoozeAttention({ missionId, reason: snoozableReason });
    else await acknowledgeChanges({ missionId, assignmentId, revision });
    onClose();
  });
  const dismissButton: ButtonProps = {
    label: snoozableReason ? 'Hide for an hour' : 'The driver confirmed by phone',
    isLoading: dismissal.isRunning,
    isDisabled: isOffline,
    onPress: dismissal.run,
  };

  const changeDriver = { label: 'Change driver', onPress: () => setSheet('assign') };
  const remedies: Partial<Record<AttentionReason, ButtonProps>> = {
    late: { label: 'Change the deadline', onPress: () => onNavigate('EditRequest') },
    late_pickup: changeDriver,
    unaccepted: changeDriver,
    unsigned: { label: 'End transfer', onPress: () => setSheet('end') },
    uploads_pending: { label: 'Mark photos as failed', onPress: () => setSheet('photos') },
  };
  const remedy = remedies[reason];

  if (reason === 'unassigned') {
    return <AssignSheet mission={mission} onAssigned={onClose} onClose={onClose} />;
  }
  return (
    <BottomSheet
      title={getAttentionTitle(item, now)}
      subtitle={getAttentionSubtitle({ ...item, mission })}
      onClose={onClose}
    >
      <Text color="textSecondary">{EXPLANATIONS[reason]}</Text>
      {reason === 'unacknowledged' && <PendingChanges mission={mission} />}
      <View className="gap-2">
        {driverPhone !== null && (
          <Button label={`Call ${driverName}`} icon="call" onPress={() => callPhone(driverPhone)} />
        )}
        {remedy && <Button variant="secondary" size="small" {...remedy} />}
        <Button variant="secondary" size="small" {...dismissButton} />
        <Button
          label="Open transfer"
          variant="link"
          size="small"
          onPress={() => onNavigate('MissionDetail')}
        />
      </View>
      {sheet === 'assign' && (
        <AssignSheet mission={mission} onAssigned={onClose} onClose={closeSheet} />
      )}
      {sheet === 'end' && <EndTransferSheet mission={mission} onClose={onClose} />}
      {sheet === 'photos' && (
        <MarkPhotosFailedSheet
          missionId={missionId}
          pendingPhotos={item.pendingPhotos}
          onClose={onClose}
        />
      )}
    </BottomSheet>
  );
}
