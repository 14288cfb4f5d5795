import { Camera } from '@/src/components/inspection/camera/Camera';
import { toRefusalError } from '@/src/hooks/driver/toRefusalError';
import { useCloseScreen } from '@/src/hooks/useCloseScreen';
import { useAppDispatch } from '@/src/hooks/useStore';
import type { ScreenProps } from '@/src/navigation/Stack';
import type { LocalFile } from '@/src/services/storageServices';
import { addDraftPhoto } from '@/src/sync/actions';

/** Takes one photo for a form: a receipt, a damage close-up or a problem. */
export function DraftCameraScreen({ route }: ScreenProps<'DraftCamera'>) {
  const { draftKey, angle } = route.params;
  const dispatch = useAppDispatch();
  const closeCamera = useCloseScreen();

  async function savePhoto(file: LocalFile) {
    const errorCode = await dispatch(addDraftPhoto(draftKey, file));
    if (errorCode) throw toRefusalError(errorCode);
    closeCamera();
  }

  return <Camera angle={angle} onCapture={savePhoto} />;
}
