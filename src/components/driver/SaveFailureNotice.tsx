import { getErrorMessage } from '../../../domain';
import { useHasSaveFailed } from '../../hooks/driver/useSaveState';
import { Notice } from '../ui';

export function SaveFailureNotice() {
  if (!useHasSaveFailed()) return null;
  return (
    <Notice
      color="danger"
      icon="alert-circle"
      title="Not saved yet: keep Keyroute open"
      message={getErrorMessage('storage_failed')}
    />
  );
}
