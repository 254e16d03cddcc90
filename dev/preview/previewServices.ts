import { deviceRandom } from '@rankshape/app/src/services/device/deviceRandom';
import { createFirebaseVotingService } from '@rankshape/app/src/services/firebaseVotingService';
import type { Services } from '@rankshape/app/src/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getEmulatorConfig } from './emulatorConfig';
import { FakeVotingService } from '../fakes/fakeVotingService';
import { MemoryStorage } from '../fakes/memoryStorage';
import type { Scenario } from '../scenarios/scenario';
import { browserFiles, browserImageCapture, browserPhotoLibrary } from './browserFiles';
import { browserConnectivity, browserHaptics, browserSystem } from './browserSystem';

/** Returns persistent storage, the real voting client on the emulators, and stand-ins for what a browser lacks. */
export function createPreviewServices(): Services {
  return {
    storage: AsyncStorage,
    random: deviceRandom,
    connectivity: browserConnectivity,
    haptics: browserHaptics,
    system: browserSystem,
    files: browserFiles,
    photoLibrary: browserPhotoLibrary,
    imageCapture: browserImageCapture,
    voting: createFirebaseVotingService(getEmulatorConfig(window.location.hostname)),
  };
}

/** A scenario lives in memory, so it touches neither the preview's stored data nor the emulators. */
export function createScenarioServices({ records, services }: Scenario): Services {
  return {
    ...createPreviewServices(),
    storage: new MemoryStorage(records),
    voting: new FakeVotingService(),
    ...services,
  };
}
