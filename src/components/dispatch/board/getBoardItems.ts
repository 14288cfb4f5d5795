import {
  ATTENTION_REASONS,
  getAttentionReasons,
  hasStatus,
  STARTED_STATUSES,
  type AttentionInputs,
  type AttentionReason,
  type Mission,
  type MissionStatus,
} from '@/domain';
import type { SectionLabelProps } from '@/src/components/ui';

export interface Attention {
  mission: Mission;
  /** The most urgent one. */
  reason: AttentionReason;
  staleSince: number | undefined;
}

export type BoardItem = { id: string } & (
  | ({ type: 'heading' } & SectionLabelProps)
  | ({ type: 'attention' } & Attention)
  | { type: 'mission'; mission: Mission }
);

const SECTIONS: { title: string; statuses: readonly MissionStatus[] }[] = [
  { title: 'To assign later', statuses: ['requested'] },
  { title: 'Under way', statuses: STARTED_STATUSES },
  { title: 'Scheduled', statuses: ['assigned', 'accepted'] },
];

function createSection(label: SectionLabelProps, items: BoardItem[]): BoardItem[] {
  if (items.length === 0) return [];
  return [{ type: 'heading', id: label.title, count: items.length, ...label }, ...items];
}

/** Lists each of `missions` once: those that need attention first, then the others by status. */
export function getBoardItems(missions: readonly Mission[], inputs: AttentionInputs): BoardItem[] {
  const entries = missions.map((mission) => ({
    id: mission.id,
    mission,
    reason: getAttentionReasons(mission, inputs)[0],
  }));
  const attentionItems = ATTENTION_REASONS.flatMap((reason) =>
    entries
      .filter((entry) => entry.reason === reason)
      .map(({ id, mission }): BoardItem => ({
        type: 'attention',
        id,
        mission,
        reason,
        staleSince: inputs.staleTimes[id],
      })),
  );
  const statusSections = SECTIONS.flatMap(({ title, statuses }) =>
    createSection(
      { title },
      entries
        .filter(({ mission, reason }) => !reason && hasStatus(mission, statuses))
        .map(({ id, mission }) => ({ type: 'mission', id, mission })),
    ),
  );
  return [
    ...createSection({ title: 'Needs attention', color: 'warning' }, attentionItems),
    ...statusSections,
  ];
}
