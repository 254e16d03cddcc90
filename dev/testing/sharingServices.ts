import type { Services } from '@rankshape/app/src/services/services';
import type { Vote, VotingService } from '@rankshape/app/src/services/votingService';
import type { ActiveShare } from '@rankshape/app/src/storage/shareRecord';
import { loadRuntime, type Runtime } from '@rankshape/app/src/store/runtime';
import { FakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeVotingService } from '../fakes/fakeVotingService';
import { MemoryStorage, type InitialRecords } from '../fakes/memoryStorage';
import { buildEvaluation, buildParticipants, buildRubric } from './factories';
import { buildActiveShare, buildVoteCache, DEFAULT_VOTES } from './sharingFactories';
import { createTestServices } from './testServices';

export interface SharingServices extends Services {
  storage: MemoryStorage;
  connectivity: FakeConnectivity;
  voting: FakeVotingService;
}

/** The owner's scores are 60.0 for Alpha and 90.0 for Beta, the reverse of the group's order. */
export const UNSHARED_RECORDS: InitialRecords = {
  rubrics: [buildRubric()],
  evaluations: [buildEvaluation({ participants: buildParticipants({ Alpha: [6, 6, 6], Beta: [9, 9, 9] }) })],
};

/** Returns services whose storage holds `UNSHARED_RECORDS`, except for the collections in `records`. */
export function createUnsharedServices(records: InitialRecords = {}): SharingServices {
  return {
    ...createTestServices(),
    storage: new MemoryStorage({ ...UNSHARED_RECORDS, ...records }),
    connectivity: new FakeConnectivity(),
    voting: new FakeVotingService(),
  };
}

export interface SharedOptions {
  share?: ActiveShare;
  votes?: Vote[];
  records?: InitialRecords;
}

/** Like `createUnsharedServices`, with `share` and `votes` both on the phone and on the service. */
export function createSharedServices({
  share = buildActiveShare(),
  votes = DEFAULT_VOTES,
  records,
}: SharedOptions = {}): SharingServices {
  const voteCaches = votes.length > 0 ? [buildVoteCache({}, { share, votes })] : [];
  const services = createUnsharedServices({ shares: [share], voteCaches, ...records });
  services.voting.addShare(share, votes);
  return services;
}

/** Completes the pending writes of `runtime`, and loads what the next launch would. */
export async function restartRuntime(runtime: Runtime): Promise<Runtime> {
  await runtime.writeQueue.flushChanges();
  return loadRuntime(runtime.services);
}

/** Runs `action` after the service handles the next `methodName` request, and before its response arrives. */
export function runBeforeResponse(
  voting: VotingService,
  methodName: Exclude<keyof VotingService, 'getVoterUrl'>,
  action: () => unknown,
): void {
  const originalMethod = voting[methodName];
  voting[methodName] = async (...methodArguments: unknown[]) => {
    Object.assign(voting, { [methodName]: originalMethod });
    const response = await Reflect.apply(originalMethod, voting, methodArguments);
    await action();
    return response;
  };
}
