import { readFirebaseSettings } from './readFirebaseSettings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'keyroute-live',
  EXPO_PUBLIC_FIREBASE_REGION: 'europe-west1',
};

beforeEach(() => Object.assign(process.env, VARIABLES));

test('the settings come from the environment', () => {
  expect(readFirebaseSettings()).toEqual({
    apiKey: 'api-key',
    projectId: 'keyroute-live',
    region: 'europe-west1',
  });
});

test.each(Object.keys(VARIABLES))('the error for an empty %s names it', (name) => {
  Object.assign(process.env, { [name]: '' });

  expect(readFirebaseSettings).toThrow(`${name} is not set`);
});
