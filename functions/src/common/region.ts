import { defineString } from 'firebase-functions/params';

/** Must equal the app's `EXPO_PUBLIC_FIREBASE_REGION`. */
export const region = defineString('DEPLOY_REGION');
