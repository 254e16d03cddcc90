import type { Backup } from '@rankshape/app/src/backup/backupFormat';
import { toDetachedShare } from '@rankshape/app/src/sharing/toDetachedShare';
import type { FileService, PickedFile } from '@rankshape/app/src/services/fileService';
import { toDeletingShare } from '@rankshape/app/src/sharing/deletionQueue';
import { toSharedPayload } from '@rankshape/app/src/sharing/sharedPayload';
import { SCHEMA_VERSION } from '@rankshape/app/src/storage/records';
import { MAX_BACKUP_BYTES } from '@rankshape/core';
import { FakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeVotingService } from '../fakes/fakeVotingService';
import { MemoryStorage } from '../fakes/memoryStorage';
import { browserFiles } from '../preview/browserFiles';
import { buildBackup, buildPickedFile } from '../testing/backupFactories';
import type { AppRoute } from '../testing/navigationState';
import { buildActiveShare, buildVoteCache, DEFAULT_VOTES } from '../testing/sharingFactories';
import { buildRecords, FILMS, FLATS, LONGEST_TEXT, OFFERS, WINES } from './sampleData';
import type { Scenario, ScenarioMap } from './scenario';

const ROUTES: AppRoute[] = [{ name: 'Tabs', params: { screen: 'Settings' } }];
const FLATS_SHARE = buildActiveShare({
  evaluationId: FLATS.evaluation.id,
  sharedPayload: toSharedPayload(FLATS),
});
const SHARING_RECORDS = {
  shares: [FLATS_SHARE, toDetachedShare(buildActiveShare({ id: 's2' }))],
  voteCaches: [buildVoteCache({}, { share: FLATS_SHARE })],
};
const RECORDS = { ...buildRecords(FLATS, WINES), ...SHARING_RECORDS };

function buildSettingsScenario(services: Scenario['services'] = {}): Scenario {
  const voting = new FakeVotingService();
  voting.addShare(FLATS_SHARE, DEFAULT_VOTES);
  return { routes: ROUTES, records: RECORDS, services: { voting, ...services } };
}

function buildOfflineScenario(): Scenario {
  return buildSettingsScenario({ connectivity: new FakeConnectivity({ isOnline: false }) });
}

function buildUnreadableScenario(): Scenario {
  const storage = new MemoryStorage(RECORDS);
  storage.values.set('evaluations/truncated', '{');
  return buildSettingsScenario({ storage });
}

function buildFilesScenario(overrides: Partial<FileService>): Scenario {
  return buildSettingsScenario({ files: { ...browserFiles, ...overrides } });
}

/** The document picker returns `file` without opening. */
function buildRestoreScenario(file: PickedFile): Scenario {
  return buildFilesScenario({ pickFile: async () => file });
}

/** Relative to `RECORDS`, the default has two new evaluations, one that differs and one that is identical. */
function buildBackupFile(overrides: Partial<Record<keyof Backup, unknown>> = {}): PickedFile {
  const earlierWines = { ...WINES, evaluation: { ...WINES.evaluation, note: 'Before the second round' } };
  const backup = buildBackup({ ...buildRecords(FLATS, earlierWines, FILMS, OFFERS), ...SHARING_RECORDS });
  return buildPickedFile(JSON.stringify({ ...backup, ...overrides }));
}

export const settingsScenarios: ScenarioMap = {
  settings: buildSettingsScenario,
  'settings-empty': () => ({ routes: ROUTES }),
  'settings-offline': buildOfflineScenario,
  'settings-waiting-deletions': () => ({
    ...buildOfflineScenario(),
    records: { shares: SHARING_RECORDS.shares.map(toDeletingShare) },
  }),
  'backup-unreadable-records': buildUnreadableScenario,
  'backup-failure': () =>
    buildFilesScenario({
      shareTextFile: () => Promise.reject(new Error('Simulated failure of shareTextFile')),
    }),
  restore: () => buildRestoreScenario(buildBackupFile()),
  'restore-nothing-new': () => buildRestoreScenario(buildBackupFile(RECORDS)),
  'restore-truncated': () =>
    buildRestoreScenario(buildPickedFile(JSON.stringify(buildBackup()).slice(0, 200))),
  'restore-foreign': () => buildRestoreScenario(buildPickedFile('{}')),
  'restore-oversized': () => buildRestoreScenario({ ...buildBackupFile(), sizeBytes: MAX_BACKUP_BYTES + 1 }),
  'restore-newer': () => buildRestoreScenario(buildBackupFile({ schemaVersion: SCHEMA_VERSION + 1 })),
  'restore-missing-rubric': () =>
    buildRestoreScenario(buildBackupFile({ evaluations: [LONGEST_TEXT.evaluation] })),
};
