import { useState } from 'react';
import { Pressable } from 'react-native';
import {
  CHECKLIST_ANGLES,
  findAnglePhoto,
  getSessionAngles,
  PHOTO_ANGLE_LABELS,
  type ChecklistAngle,
  type InspectionKind,
  type Photo,
} from '@/domain';
import { Button, SegmentBar, Text, useOverlays } from '@/src/components/ui';
import { toRefusalError } from '@/src/hooks/driver/toRefusalError';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useAppDispatch } from '@/src/hooks/useStore';
import type { LocalFile } from '@/src/services/storageServices';
import { addInspectionPhoto } from '@/src/sync/actions';
import type { ColorName } from '@/src/theme/colors';
import { Thumbnail } from '../photos/Thumbnail';
import { Camera } from './Camera';

function RetakeButton({ photo, onPress }: { photo: Photo; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={`Retake ${PHOTO_ANGLE_LABELS[photo.angle].toLowerCase()}`}
      onPress={onPress}
      className="items-center gap-1 active:opacity-70"
    >
      <Thumbnail photo={photo} badge="done" className="h-14 w-16" />
      <Text variant="captionStrong">Retake</Text>
    </Pressable>
  );
}

interface WalkAroundCameraProps {
  missionId: string;
  kind: InspectionKind;
  firstAngle: ChecklistAngle;
  /** The inspection's photos so far. */
  photos: readonly Photo[];
}

/** One camera session that advances through the missing angles, and closes after the last. */
export function WalkAroundCamera({ missionId, kind, firstAngle, photos }: WalkAroundCameraProps) {
  const dispatch = useAppDispatch();
  const { showError } = useOverlays();
  const closeCamera = useCloseScreen();
  const [sessionAngles] = useState(() =>
    getSessionAngles(
      firstAngle,
      photos.map((photo) => photo.angle),
    ),
  );
  const [angleIndex, setAngleIndex] = useState(0);
  const angle = sessionAngles[angleIndex] ?? firstAngle;
  const earlierPhotos = sessionAngles
    .slice(0, angleIndex)
    .map((earlierAngle) => findAnglePhoto(photos, earlierAngle));
  const previousPhoto = earlierPhotos.findLast((photo) => photo !== undefined);

  function advanceAngle() {
    if (angleIndex + 1 < sessionAngles.length) setAngleIndex(angleIndex + 1);
    else closeCamera();
  }

  async function storePhoto(file: LocalFile) {
    const errorCode = await dispatch(addInspectionPhoto(missionId, kind, angle, file));
    if (!errorCode) return;
    showError(toRefusalError(errorCode));
    setAngleIndex(angleIndex);
  }

  function getSegmentColor(segmentAngle: ChecklistAngle): ColorName {
    if (segmentAngle === angle) return 'text';
    return findAnglePhoto(photos, segmentAngle) ? 'success' : 'borderStrong';
  }

  return (
    <Camera
      angle={angle}
      subtitle={`${CHECKLIST_ANGLES.indexOf(angle) + 1} of ${CHECKLIST_ANGLES.length}`}
      progress={<SegmentBar segmentColors={CHECKLIST_ANGLES.map(getSegmentColor)} />}
      leading={
        previousPhoto && (
          <RetakeButton
            photo={previousPhoto}
            onPress={() => setAngleIndex(earlierPhotos.indexOf(previousPhoto))}
          />
        )
      }
      trailing={<Button label="Skip" variant="secondary" size="small" onPress={advanceAngle} />}
      onCapture={(file) => {
        // The shutter does not wait for storage. A failure returns to this angle.
        void storePhoto(file);
        advanceAngle();
      }}
    />
  );
}
