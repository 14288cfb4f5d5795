import { useNavigation } from '@react-navigation/native';
import {
  damageDraftSchema,
  getDamageZone,
  type DiagramPosition,
  type NumberedDamage,
} from '@/domain';
import { useMissionDrafts } from '@/src/hooks/driver/useDraft';
import { useServices } from '@/src/hooks/useServices';
import { useAppDispatch } from '@/src/hooks/useStore';
import { updateDraft } from '@/src/sync/actions';
import { getDamageDraftKey, type Draft } from '@/src/sync/outbox/draft';
import { toDiagramMarker, type DiagramMarker } from '../damage/CarDiagram';
import { usePhotoViewer } from '../photos/usePhotoViewer';
import type { Checklist } from './getChecklist';

export type DamageList = ReturnType<typeof useDamageList>;

/** The saved and the unfinished damage of an inspection, for its diagram, rows and confirmation. */
export function useDamageList({ mission: { id: missionId }, kind, damages }: Checklist) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const openPhotos = usePhotoViewer();
  const { createId } = useServices();
  const namePrefix = getDamageDraftKey(missionId, kind, '').name;
  const drafts = useMissionDrafts(missionId, namePrefix);
  const getDamageId = ({ name }: Draft) => name.slice(namePrefix.length);

  function openForm(damageId: string) {
    navigation.navigate('Damage', { missionId, kind, damageId });
  }

  function openDamage({ id, isNew, photos }: NumberedDamage) {
    const isLocked = kind === 'arrival' && !isNew;
    if (isLocked) openPhotos(photos);
    else openForm(id);
  }

  /** Each new damage has its own draft, so starting one never changes another. */
  function startDamage(position?: DiagramPosition) {
    const damageId = `${createId()}/new`;
    if (position) dispatch(updateDraft(getDamageDraftKey(missionId, kind, damageId), { position }));
    openForm(damageId);
  }

  const newDrafts = drafts
    .filter((draft) => !damages.some(({ id }) => id === getDamageId(draft)))
    .map((draft, index) => {
      const { position, zone } = damageDraftSchema.parse(draft.values);
      return {
        position,
        zone: zone ?? (position && getDamageZone(position)),
        marker: { number: damages.length + index + 1, color: 'textMuted' } as const,
        open: () => openForm(getDamageId(draft)),
      };
    });
  const markers: DiagramMarker[] = [
    ...damages.map((damage) => ({ ...toDiagramMarker(damage), onPress: () => openDamage(damage) })),
    ...newDrafts.flatMap(({ position, marker, open }) =>
      position ? { ...position, ...marker, onPress: open } : [],
    ),
  ];

  return {
    kind,
    damages,
    drafts,
    newDrafts,
    markers,
    hasDraft: ({ id }: NumberedDamage) => drafts.some((draft) => getDamageId(draft) === id),
    openDamage,
    openDraft: (draft: Draft) => openForm(getDamageId(draft)),
    startDamage,
  };
}
