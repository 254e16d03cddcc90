import appConfig from '../app.json';
import type { FirebaseConfig } from './services/firebaseVotingService';

export const APP_VERSION: string = appConfig.expo.version;

function readEmulatorConfig(): FirebaseConfig['emulator'] {
  const host = process.env.EXPO_PUBLIC_EMULATOR_HOST;
  if (!host) return undefined;
  return {
    host,
    firestorePort: Number(process.env.EXPO_PUBLIC_EMULATOR_FIRESTORE_PORT),
    functionsPort: Number(process.env.EXPO_PUBLIC_EMULATOR_FUNCTIONS_PORT),
  };
}

/** Returns null when the build has no complete Firebase configuration, which disables sharing. */
export function readFirebaseConfig(): FirebaseConfig | null {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID;
  const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
  const voterOrigin = process.env.EXPO_PUBLIC_VOTER_ORIGIN;
  if (!projectId || !apiKey || !voterOrigin) return null;
  return { projectId, apiKey, voterOrigin, emulator: readEmulatorConfig() };
}
