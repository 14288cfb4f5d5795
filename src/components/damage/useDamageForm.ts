import {
  damageFormSchema,
  getDamageZone,
  type InspectionKind,
  type NumberedDamage,
} from '../../../domain';
import { useDraft } from '../../hooks/driver/useDraft';
import { useDraftValidation } from '../../hooks/driver/useDraftValidation';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { deletePhoto, saveDamage } from '../../sync/actions';
import { getDamageDraftKey } from '../driver/draftKeys';
import { useDriverAction } from '../driver/useDriverAction';
import { toLocalPhoto } from '../inspection/Thumbnail';

/** Edits `damage`, or adds one if it is undefined. */
export function useDamageForm(missionId: string, kind: InspectionKind, damage?: NumberedDamage) {
  const closeScreen = useCloseScreen();
  const runAction = useDriverAction();
  const draft = useDraft(getDamageDraftKey(missionId, kind, damage?.id), {
    position: damage ? { x: damage.x, y: damage.y } : null,
    type: damage?.type ?? null,
    severity: damage?.severity ?? null,
    note: damage?.note ?? '',
    removedPhotoIds: new Array<string>(),
  });
  const { removedPhotoIds } = draft.values;
  const photos = [
    ...(damage?.photos ?? []).filter((photo) => !removedPhotoIds.includes(photo.id)),
    ...draft.photoIds.map((photoId) => toLocalPhoto(missionId, photoId)),
  ];
  const validation = useDraftValidation(damageFormSchema, {
    ...draft.values,
    photoCount: photos.length,
  });

  /** A saved close-up is deleted only on submit, because deleting the last one deletes the damage. */
  function removePhoto(photoId: string) {
    if (draft.photoIds.includes(photoId)) draft.removePhoto(photoId);
    else draft.setValues({ removedPhotoIds: [...removedPhotoIds, photoId] });
  }

  function submitForm() {
    const values = validation.validate();
    if (!values) return;
    const { position, type, severity, note } = values;
    const fields = {
      id: damage?.id,
      ...position,
      zone: getDamageZone(position),
      type,
      severity,
      note,
    };
    if (!runAction(saveDamage(draft.key, kind, fields))) return;
    for (const photoId of removedPhotoIds) runAction(deletePhoto(missionId, photoId));
    closeScreen();
  }

  return { ...validation, draft, photos, removePhoto, submitForm };
}
