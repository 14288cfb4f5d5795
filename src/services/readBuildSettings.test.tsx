import { readBuildSettings } from './readBuildSettings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'keyroute-live',
  EXPO_PUBLIC_FIREBASE_REGION: 'europe-west1',
  EXPO_PUBLIC_PRIVACY_POLICY_URL: 'https://nordvia.example/privacy',
};

beforeEach(() => Object.assign(process.env, VARIABLES));

test('the settings come from the environment', () => {
  expect(readBuildSettings()).toEqual({
    apiKey: 'api-key',
    privacyPolicyUrl: 'https://nordvia.example/privacy',
    projectId: 'keyroute-live',
    region: 'europe-west1',
  });
});

test.each(Object.keys(VARIABLES))('the error for an empty %s names it', (name) => {
  Object.assign(process.env, { [name]: '' });

  expect(readBuildSettings).toThrow(`${name} is not set`);
});
