import type { FirebaseConfig } from '@rankshape/app/src/services/firebaseVotingService';
import { FIRESTORE_PORT, FUNCTIONS_PORT, HOSTING_PORT, PROJECT_ID } from '../emulators/settings';

/** Returns the app's Firebase configuration for emulators that run on `host`. */
export function getEmulatorConfig(host: string): Required<FirebaseConfig> {
  return {
    projectId: PROJECT_ID,
    apiKey: 'emulator',
    voterOrigin: `http://${host}:${HOSTING_PORT}`,
    emulator: { host, firestorePort: FIRESTORE_PORT, functionsPort: FUNCTIONS_PORT },
  };
}
