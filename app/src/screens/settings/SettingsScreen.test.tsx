import { buildBackup, buildPickedFile } from '@rankshape/dev/testing/backupFactories';
import { buildEvaluation } from '@rankshape/dev/testing/factories';
import { advanceTime, readStoredRecords, renderApp, restartApp } from '@rankshape/dev/testing/renderApp';
import { buildActiveShare, buildVote, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import { createSharedServices } from '@rankshape/dev/testing/sharingServices';
import { createTestServices } from '@rankshape/dev/testing/testServices';
import { pressButtons } from '@rankshape/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import { APP_VERSION } from '../../config';
import { DOUBLE_TAP_INTERVAL_MS } from '../../modals/ConfirmDialog';
import { toDeletingShare } from '../../sharing/deletionQueue';
import { readRecord } from '../../storage/records';

const ROUTES = [{ name: 'Tabs', params: { screen: 'Settings' } }];
const SHARE = buildActiveShare();
const SECOND_SHARE = buildActiveShare({ id: 's2' });
const DETACHED_SHARE = { id: 's2', shareSecret: SECOND_SHARE.shareSecret, status: 'detached' };

/** One shared evaluation with two of its three votes cached, and one shared copy without an evaluation. */
function createSettingsServices(shares = [SHARE, DETACHED_SHARE]) {
  const services = createSharedServices({ records: { evaluations: [buildEvaluation()], shares } });
  services.voting.addVote(SHARE.shareId, buildVote('Latecomer', [[5]]));
  services.voting.addShare(SECOND_SHARE);
  return services;
}

async function renderSettings(services = createSettingsServices()) {
  const { user } = await renderApp({ services, routes: ROUTES });
  return { services, user };
}

test('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText(`Version ${APP_VERSION}`)).toBeVisible();
});

test('opens the privacy statement', async () => {
  await renderSettings();

  await pressButtons('Privacy statement');

  expect(screen.getByText(/Your own ratings and notes are never uploaded/)).toBeVisible();
});

describe('Save a backup', () => {
  test('hands one JSON file with the cached votes to the share sheet', async () => {
    const { services } = await renderSettings();
    const shareTextFile = jest.spyOn(services.files, 'shareTextFile');

    await pressButtons(/^Save a backup/);
    await pressButtons('Choose where to save');

    const [[{ mimeType, content }]] = shareTextFile.mock.calls;
    expect(mimeType).toBe('application/json');
    expect(JSON.parse(content)).toEqual(
      buildBackup({
        createdAt: expect.any(String),
        shares: [SHARE, DETACHED_SHARE],
        voteCaches: [buildVoteCache()],
      }),
    );
  });

  test('says that the file controls the shared links', async () => {
    await renderSettings();

    expect(screen.getByText(/also controls your shared links/)).toBeVisible();
  });

  test('says how many unreadable records it leaves out', async () => {
    const services = createSettingsServices();
    services.storage.values.set('evaluations/e2', '{').set('voteCaches/e1', '{');
    await renderSettings(services);

    await pressButtons(/^Save a backup/);

    expect(
      screen.getByText('2 saved items can’t be read, so this backup leaves them out.'),
    ).toBeOnTheScreen();
  });

  test('reports a file that cannot be written', async () => {
    const { services } = await renderSettings();
    jest.spyOn(services.files, 'shareTextFile').mockRejectedValue(new Error('Simulated full disk'));

    await pressButtons(/^Save a backup/);
    await pressButtons('Choose where to save');

    expect(screen.getByText(/The file couldn’t be created/)).toBeOnTheScreen();
  });

  test('says that a fresh install has nothing to save', async () => {
    await renderSettings(createTestServices());

    await pressButtons(/^Save a backup/);

    expect(screen.getByText(/Nothing to back up yet/)).toBeOnTheScreen();
  });
});

describe('Restore from a backup', () => {
  const backupJson = JSON.stringify(
    buildBackup({
      evaluations: [buildEvaluation({ note: 'Earlier' }), buildEvaluation({ id: 'e2', title: 'Dinner' })],
    }),
  );

  async function pickFile(file) {
    const settings = await renderSettings();
    jest.spyOn(settings.services.files, 'pickFile').mockResolvedValue(file);
    settings.services.storage.writtenKeys.length = 0;
    await pressButtons(/^Restore from a backup/);
    return settings;
  }

  test('shows what the file holds before it writes anything', async () => {
    const { services } = await pickFile(buildPickedFile(backupJson));

    expect(screen.getByText('2 evaluations')).toBeOnTheScreen();
    expect(screen.getByText('1 new · 1 as a copy')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });

  test('adds the file on confirmation', async () => {
    const { services } = await pickFile(buildPickedFile(backupJson));

    await pressButtons('Add to this phone');

    const titles = Object.values((await readStoredRecords(services)).evaluations).map(({ title }) => title);
    expect(titles).toEqual(['Lunch spots', 'Lunch spots (restored)', 'Dinner']);
    expect(screen.getByText('Backup restored.')).toBeOnTheScreen();
  });

  test('says when the restored records could not be written', async () => {
    const { services } = await pickFile(buildPickedFile(backupJson));
    services.storage.remainingWriteCount = 0;

    await pressButtons('Add to this phone');

    expect(screen.getByText('The restored items aren’t saved yet.')).toBeOnTheScreen();
  });

  test('says when the file has nothing to add', async () => {
    await pickFile(buildPickedFile(JSON.stringify(buildBackup())));

    expect(screen.getByText('Everything in this backup is already on this phone.')).toBeOnTheScreen();
  });

  test('opens no dialog when the picker is canceled', async () => {
    await pickFile(null);

    expect(screen.UNSAFE_queryByProps({ role: 'dialog' })).toBeNull();
  });

  test.each([
    ['a truncated', buildPickedFile(backupJson.slice(0, 200)), /cut short/],
    ['a foreign', buildPickedFile('{}'), /isn’t a Rankshape backup/],
    ['an oversized', { ...buildPickedFile(backupJson), sizeBytes: 50_000_001 }, /larger than 50 MB/],
    ['a newer', buildPickedFile(JSON.stringify(buildBackup({ schemaVersion: 99 }))), /newer Rankshape/],
    [
      'an inconsistent',
      buildPickedFile(JSON.stringify(buildBackup({ rubrics: [] }))),
      /rubric of “Lunch spots”/,
    ],
  ])('names the cause for %s file and changes nothing', async (_, file, expectedMessage) => {
    const { services } = await pickFile(file);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('Delete all shared copies', () => {
  async function deleteAllCopies(buttonName, services) {
    const settings = await renderSettings(services);
    await pressButtons('Delete all shared copies, 2 shared copies online');
    await pressButtons(buttonName);
    return settings;
  }

  test('also deletes a copy whose evaluation is gone', async () => {
    const { services } = await deleteAllCopies('Delete with votes');

    expect(services.voting.shares.size).toBe(0);
    expect(screen.getByText('Shared copies deleted.')).toBeOnTheScreen();
  });

  test('removes the cached votes and keeps the evaluations', async () => {
    const { services } = await deleteAllCopies('Delete with votes');

    expect(await services.storage.getAllKeys()).toEqual([
      'rubrics/r1',
      'evaluations/e1',
      'preferences/default',
    ]);
  });

  test('downloads the final votes first when they are to be kept', async () => {
    const { services } = await deleteAllCopies('Delete, keep votes');

    expect((await readRecord(services.storage, 'voteCaches', 'e1')).record.votes).toHaveLength(3);
    expect(services.voting.shares.size).toBe(0);
  });

  test('deletes nothing when the votes to keep cannot be stored', async () => {
    const services = createSettingsServices();
    services.storage.values.set('voteCaches/e1', '{');

    await deleteAllCopies('Delete, keep votes', services);

    expect(screen.queryByText('Delete anyway')).toBeNull();
    expect(services.voting.shares.size).toBe(2);
  });

  test('offline, queues the deletions after a warning about the final votes', async () => {
    const services = createSettingsServices();
    services.connectivity.setOnline(false);
    await deleteAllCopies('Delete, keep votes', services);

    await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    await pressButtons('Delete anyway');

    expect(screen.getByText(/^2 deletions are waiting for a connection/)).toBeVisible();
  });
});

test('does not report a confirmed deletion as waiting while it stays queued', async () => {
  await renderSettings(
    createSettingsServices([{ ...toDeletingShare(SHARE), lastRequestAt: new Date().toISOString() }]),
  );

  expect(screen.queryByText(/waiting for a connection/)).toBeNull();
});

test('Retry sends a waiting deletion', async () => {
  const services = createSettingsServices([toDeletingShare(SHARE)]);
  services.voting.failureReason = 'unreachable';
  await renderSettings(services);
  services.voting.failureReason = null;

  await pressButtons('Retry');

  expect(services.voting.shares.has(SHARE.shareId)).toBe(false);
  expect(screen.queryByText(/waiting for a connection/)).toBeNull();
});

describe('Delete all data', () => {
  async function typeConfirmation(text, services) {
    const settings = await renderSettings(services);
    await pressButtons(/^Delete all data/);
    await settings.user.paste(screen.getByLabelText('Type DELETE to confirm'), text);
    return settings;
  }

  test.each(['', 'DELET', 'delete'])('stays disabled for "%s"', async (text) => {
    await typeConfirmation(text);

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('accepts the trailing space that a keyboard adds', async () => {
    await typeConfirmation('DELETE ');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
  });

  test('empties the phone and the server', async () => {
    const { services } = await typeConfirmation('DELETE');

    await pressButtons('Delete everything');

    expect(await services.storage.getAllKeys()).toEqual(['preferences/default']);
    expect(services.voting.shares.size).toBe(0);
  });

  test('says when storage could not be emptied', async () => {
    const { services } = await typeConfirmation('DELETE');
    services.storage.remainingWriteCount = 0;

    await pressButtons('Delete everything');

    expect(screen.getByText(/couldn’t be removed/)).toBeOnTheScreen();
  });

  test('offline, still shows the waiting deletions after a restart', async () => {
    const services = createSettingsServices();
    services.connectivity.setOnline(false);
    await typeConfirmation('DELETE', services);
    await pressButtons('Delete everything');

    await restartApp(services, ROUTES);

    expect(screen.getByText(/^2 deletions are waiting for a connection/)).toBeVisible();
  });
});
