import type { AppThunk } from '@/src/createStore';
import type { LocationPermission } from '@/src/services/LocationService';
import { permissionChecked } from './trackingSlice';

/** Each check also restarts tracking, in case the system has stopped it. */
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
