import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFirebaseConfig } from '../config';
import { createDeviceConnectivity } from './device/deviceConnectivity';
import { deviceFiles } from './device/deviceFiles';
import { deviceHaptics } from './device/deviceHaptics';
import { deviceImageCapture, devicePhotoLibrary } from './device/deviceImages';
import { deviceRandom } from './device/deviceRandom';
import { deviceSystem } from './device/deviceSystem';
import { createFirebaseVotingService } from './firebaseVotingService';
import type { Services } from './services';

export function createDeviceServices(): Services {
  const firebaseConfig = readFirebaseConfig();
  return {
    storage: AsyncStorage,
    random: deviceRandom,
    connectivity: createDeviceConnectivity(),
    haptics: deviceHaptics,
    system: deviceSystem,
    files: deviceFiles,
    photoLibrary: devicePhotoLibrary,
    imageCapture: deviceImageCapture,
    voting: firebaseConfig && createFirebaseVotingService(firebaseConfig),
  };
}
