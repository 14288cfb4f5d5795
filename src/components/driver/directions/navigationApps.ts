import type { PlatformOSType } from 'react-native';
import { getFullAddress, type Place } from '@/domain';

export interface NavigationLinks {
  /** Uses the app's own scheme, because only that fails when the app is missing. */
  appUrl: string;
  webUrl: string;
  installUrl: string;
}

export interface NavigationApp {
  name: string;
  getLinks: (place: Place, os: PlatformOSType) => NavigationLinks;
}

/** A town's coordinates would lead to its centre, so such a place is handed over as text. */
function encodeDestination(place: Place): string {
  if (place.precision === 'exact') return `${place.lat},${place.lng}`;
  return encodeURIComponent(getFullAddress(place));
}

function getStoreUrl(os: PlatformOSType, appIds: { ios: string; android: string }): string {
  return os === 'ios'
    ? `https://apps.apple.com/app/id${appIds.ios}`
    : `https://play.google.com/store/apps/details?id=${appIds.android}`;
}

export const GOOGLE_MAPS: NavigationApp = {
  name: 'Google Maps',
  getLinks: (place, os) => {
    const destination = encodeDestination(place);
    return {
      appUrl:
        os === 'ios'
          ? `comgooglemaps://?daddr=${destination}&directionsmode=driving`
          : `google.navigation:q=${destination}`,
      webUrl: `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`,
      installUrl: getStoreUrl(os, { ios: '585027354', android: 'com.google.android.apps.maps' }),
    };
  },
};

export const WAZE: NavigationApp = {
  name: 'Waze',
  getLinks: (place, os) => {
    const parameterName = place.precision === 'exact' ? 'll' : 'q';
    const query = `?${parameterName}=${encodeDestination(place)}&navigate=yes`;
    return {
      appUrl: `waze://${query}`,
      webUrl: `https://waze.com/ul${query}`,
      installUrl: getStoreUrl(os, { ios: '323229106', android: 'com.waze' }),
    };
  },
};
