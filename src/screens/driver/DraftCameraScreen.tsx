import { Camera } from '../../components/camera/Camera';
import { toRefusalError } from '../../components/driver/toRefusalError';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useAppDispatch } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/Stack';
import type { LocalFile } from '../../services/FileStore';
import { addDraftPhoto } from '../../sync/actions';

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
