import { useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';
import {
  getEventPhotos,
  getFirstName,
  PROBLEM_TYPE_LABELS,
  replySchema,
  type ProblemSummary,
} from '@/domain';
import { ProblemPhotos } from '@/src/components/mission/detail/ProblemPhotos';
import {
  Button,
  FormSheet,
  FormTextField,
  Notice,
  Text,
  useAppForm,
  useOverlays,
} from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { useCallable } from '@/src/hooks/data/useCallable';
import { useEventAttempts } from '@/src/hooks/useEventAttempts';
import type { MissionDetail } from '@/src/hooks/useMissionDetail';
import { MarkHandledButton } from './MarkHandledButton';

const replyFormSchema = z.object({ message: replySchema });

interface ReplySheetProps {
  missionId: string;
  problem: ProblemSummary;
  note: string | undefined;
  onClose: () => void;
}

function ReplySheet({ missionId, problem, note, onClose }: ReplySheetProps) {
  const { showSuccess } = useOverlays();
  const replyToProblem = useCallable('replyToProblem');
  const createAttempt = useEventAttempts();
  const form = useAppForm({
    schema: replyFormSchema,
    defaultValues: { message: '' },
    onSubmit: async ({ message }) => {
      await replyToProblem({ ...createAttempt(), missionId, problemId: problem.id, message });
      onClose();
      showSuccess('Reply sent');
    },
  });

  return (
    <FormSheet
      form={form}
      title={`Reply to ${getFirstName(problem.driverName)}`}
      subtitle={PROBLEM_TYPE_LABELS[problem.problemType]}
      submitLabel="Send reply"
      onClose={onClose}
    >
      {note ? <Text color="textSecondary">“{note}”</Text> : null}
      <FormTextField
        form={form}
        name="message"
        label="Your reply"
        hint="The client doesn’t see the note or your reply."
        placeholder="A tow truck is on its way…"
        multiline
      />
    </FormSheet>
  );
}

/** An open problem for the dispatcher, with its note, its photos and the replies so far. */
export function ProblemNotice({
  mission,
  records,
  problem,
}: MissionDetail & { problem: ProblemSummary }) {
  const [isReplying, setIsReplying] = useState(false);
  const markProblemHandled = useCallable('markProblemHandled');
  const label = PROBLEM_TYPE_LABELS[problem.problemType];
  const report = records.events.find((event) => event.id === problem.id);
  const replies = records.events
    .filter((event) => event.type === 'problem_replied' && event.problemId === problem.id)
    .sort((first, second) => first.recordedAt - second.recordedAt);

  return (
    <Notice
      color="danger"
      icon="warning"
      title={`${label} · ${problem.driverName} · ${formatShortDateTime(problem.occurredAt)}`}
      message={report?.reason}
    >
      {report && <ProblemPhotos photos={getEventPhotos(report, records.photos)} />}
      {replies.map((reply) => (
        <View
          key={reply.id}
          accessible
          className="gap-0.5 rounded-field bg-background/60 px-3 py-2"
        >
          <Text variant="caption" color="textMuted">
            {reply.actorName} replied · {formatShortDateTime(reply.occurredAt)}
          </Text>
          <Text variant="label">{reply.reason}</Text>
        </View>
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Reply"
          icon="chatbubble-outline"
          variant="secondary"
          size="small"
          className="grow"
          onPress={() => setIsReplying(true)}
        />
        <MarkHandledButton
          subject={label}
          onMark={() => markProblemHandled({ missionId: mission.id, problemId: problem.id })}
        />
      </View>
      {isReplying && (
        <ReplySheet
          missionId={mission.id}
          problem={problem}
          note={report?.reason}
          onClose={() => setIsReplying(false)}
        />
      )}
    </Notice>
  );
}
