import { toAppErrorData } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import type { LocationPermission } from '@/src/services/LocationService';
import { permissionChecked, trackStorageFailed } from './trackingSlice';

/** `permissionChecked` also restarts tracking, in case the system has stopped it. */
export function checkLocationPermission(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { location }) => {
    dispatch(permissionChecked(await location.getPermission()));
  };
}

export function requestLocationPermission(
  scope: 'foreground' | 'background',
): AppThunk<Promise<LocationPermission>> {
  return async (dispatch, _getState, { location }) => {
    const permission = await location.requestPermission(scope);
    dispatch(permissionChecked(permission));
    return permission;
  };
}

/** Warns the driver of a failed write to the phone's disk, and reports any unexpected error. */
export function handleTrackingError(error: unknown): AppThunk {
  return (dispatch, _getState, { errorReporter }) => {
    if (toAppErrorData(error).code === 'storage_failed') dispatch(trackStorageFailed());
    else errorReporter.reportError(error, 'tracking');
  };
}
