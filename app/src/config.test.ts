import { readFirebaseConfig } from './config';

afterEach(() => jest.restoreAllMocks());

test('has no Firebase configuration without its variables', () => {
  jest.replaceProperty(process, 'env', {});

  expect(readFirebaseConfig()).toBeNull();
});

test('uses no emulator unless its host is set', () => {
  jest.replaceProperty(process, 'env', {
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
    EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
    EXPO_PUBLIC_VOTER_ORIGIN: 'https://rankshape.example',
  });

  expect(readFirebaseConfig()).toEqual({
    projectId: 'project',
    apiKey: 'key',
    voterOrigin: 'https://rankshape.example',
  });
});
