import type { Services } from '@rankshape/app/src/services/services';
import { randomBytes, randomUUID } from 'node:crypto';
import { FakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeVotingService } from '../fakes/fakeVotingService';
import { MemoryStorage, type InitialRecords } from '../fakes/memoryStorage';

async function ignoreCall(): Promise<void> {}

/** Returns services for tests and benchmarks. A test observes or changes a call with `jest.spyOn`. */
export function createTestServices(records: InitialRecords = {}): Services {
  return {
    storage: new MemoryStorage(records),
    random: { createId: randomUUID, createSecret: () => randomBytes(32).toString('hex') },
    connectivity: new FakeConnectivity(),
    haptics: { playSelection: ignoreCall, playLightImpact: ignoreCall },
    system: {
      copyText: ignoreCall,
      shareText: ignoreCall,
      openUrl: ignoreCall,
      openSettings: ignoreCall,
      setAccessibilityFocus: ignoreCall,
    },
    files: {
      shareTextFile: ignoreCall,
      shareImage: ignoreCall,
      pickFile: async () => null,
      deleteTemporaryFiles: ignoreCall,
    },
    photoLibrary: { requestAddPermission: async () => true, saveImage: ignoreCall },
    imageCapture: { capturePng: async () => `file:///cache/${randomUUID()}.png` },
    voting: new FakeVotingService(),
  };
}
