import { createFirebaseVotingService } from '@rankshape/app/src/services/firebaseVotingService';
import type { VotingService } from '@rankshape/app/src/services/votingService';
import { getEmulatorConfig } from '../preview/emulatorConfig';
import { EMULATOR_HOST, FIRESTORE_PORT, FUNCTIONS_PORT } from './settings';

/** Returns the app's Firebase client, connected to the emulators unless a test passes its own ports. */
export function createEmulatorVotingService({
  firestorePort = FIRESTORE_PORT,
  functionsPort = FUNCTIONS_PORT,
} = {}): VotingService {
  return createFirebaseVotingService({
    ...getEmulatorConfig(EMULATOR_HOST),
    emulator: { host: EMULATOR_HOST, firestorePort, functionsPort },
  });
}
