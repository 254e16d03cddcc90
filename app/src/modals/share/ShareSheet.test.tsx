import { setAppState } from '@rankshape/dev/testing/deviceEvents';
import { buildEvaluation, buildParticipant } from '@rankshape/dev/testing/factories';
import { advanceTime, readStoredRecords, renderApp, restartApp } from '@rankshape/dev/testing/renderApp';
import { renderDetailWithServices } from '@rankshape/dev/testing/sharingDriver';
import { buildActiveShare, buildVote, buildVoteCache } from '@rankshape/dev/testing/sharingFactories';
import {
  createSharedServices,
  createUnsharedServices,
  runBeforeResponse,
} from '@rankshape/dev/testing/sharingServices';
import { getSegment, pressButtons } from '@rankshape/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { REFRESH_INTERVAL_MS } from '../../sharing/useVoteSync';
import { DOUBLE_TAP_INTERVAL_MS } from '../ConfirmDialog';

const { shareId, shareSecret, linkId } = buildActiveShare();
const VOTER_URL = `https://rankshape.example/v/${linkId}`;

async function openSheet(services, segment?) {
  await renderDetailWithServices(services, segment);
  await pressButtons('Share');
  return services;
}

describe('before a link exists', () => {
  test('lists what is uploaded and what stays', async () => {
    await openSheet(createUnsharedServices());

    expect(screen.getByText('Title, 2 names, 3 categories and weights')).toBeVisible();
    expect(screen.getByText('Your ratings, your notes, everything else')).toBeVisible();
  });

  test('the app makes no request', async () => {
    const { voting, connectivity } = await openSheet(createUnsharedServices());

    connectivity.setOnline(true);
    await setAppState('active');
    await advanceTime(10_000);

    expect(voting.requestNames).toEqual([]);
  });

  test('Create link adds the Shared badge', async () => {
    await openSheet(createUnsharedServices());

    await pressButtons('Create link', 'Close', 'Back');

    expect(screen.getByText('Shared')).toBeVisible();
  });

  test('Create link ignores a second tap while it is pending', async () => {
    const { voting } = await openSheet(createUnsharedServices());
    const createShare = jest.spyOn(voting, 'createShare').mockReturnValue(new Promise(() => undefined));

    await pressButtons('Create link', 'Create link');

    expect(createShare).toHaveBeenCalledTimes(1);
  });

  test('offline, Create link says that sharing needs a connection', async () => {
    const { connectivity } = await openSheet(createUnsharedServices());
    connectivity.setOnline(false);

    await pressButtons('Create link');

    expect(screen.getByText('Sharing needs a connection.')).toBeVisible();
  });

  test.each([
    [0, /^Add at least one participant/],
    [101, /holds up to 100 participants/],
  ])('says why %i participants cannot be shared', async (length, expectedMessage) => {
    const participants = Array.from({ length }, (_, index) => buildParticipant({ id: `p${index}` }));
    await openSheet(createUnsharedServices({ evaluations: [buildEvaluation({ participants })] }));

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
  });

  test('says that sharing is unavailable in a build without Firebase configuration', async () => {
    await openSheet({ ...createUnsharedServices(), voting: null });

    expect(screen.getByText(/^Sharing is unavailable/)).toBeVisible();
  });

  test('asks before a new link discards kept votes', async () => {
    const { voting } = await openSheet(createUnsharedServices({ voteCaches: [buildVoteCache()] }));

    await pressButtons('Create link');
    expect(voting.requestNames).toEqual([]);
    await pressButtons('Discard votes');

    expect(screen.getByText('Scan to vote · 0 of 200 votes')).toBeVisible();
  });
});

describe('with a link', () => {
  test('the QR code holds the link', async () => {
    await openSheet(createSharedServices());

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(VOTER_URL);
  });

  test.each([
    ['Copy', 'copyText', VOTER_URL],
    ['Share link', 'shareText', `Rate “Lunch spots” with me: ${VOTER_URL}`],
    ['Open link', 'openUrl', VOTER_URL],
  ])('%s passes the link to %s', async (buttonName, methodName, expectedText) => {
    const { system } = await openSheet(createSharedServices());
    const method = jest.spyOn(system, methodName);

    await pressButtons(buttonName);

    expect(method).toHaveBeenCalledWith(expectedText);
  });

  test('Copy confirms', async () => {
    await openSheet(createSharedServices());

    await pressButtons('Copy');

    expect(screen.getByText('Copied')).toBeVisible();
  });

  test('Close voting changes the badge to Closed', async () => {
    await openSheet(createSharedServices());

    await pressButtons(/^Close voting/, 'Close', 'Back');

    expect(screen.getByText('Closed')).toBeVisible();
  });

  test('Reopen voting opens the share on the service', async () => {
    const { voting } = await openSheet(createSharedServices({ share: buildActiveShare({ open: false }) }));

    await pressButtons(/^Reopen voting/);

    expect(voting.shares.get(shareId).open).toBe(true);
  });

  test('a failed close is reported', async () => {
    const { voting } = await openSheet(createSharedServices());
    voting.failureReason = 'unreachable';

    await pressButtons(/^Close voting/);

    expect(screen.getByText('Couldn’t reach the voting service, try again.')).toBeVisible();
  });

  test('a share that is gone can be unlinked and shared again', async () => {
    const { voting } = await openSheet(createSharedServices({ votes: [] }));
    voting.shares.clear();

    await pressButtons(/^Close voting/, 'Unlink', 'Create link');

    expect(screen.getByText('Voting is open')).toBeVisible();
  });
});

describe('Delete shared copy', () => {
  test('keeps the final votes, read-only', async () => {
    const { voting } = await openSheet(createSharedServices(), 'group');
    await pressButtons(/^Delete shared copy/);
    voting.addVote(shareId, buildVote('Latecomer', []));

    await pressButtons('Delete, keep votes');

    expect(screen.getByText('3 votes')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
    expect(voting.shares.size).toBe(0);
  });

  test('with the votes removes the Group segment', async () => {
    await openSheet(createSharedServices(), 'group');

    await pressButtons(/^Delete shared copy/, 'Delete with votes');

    expect(screen.queryByRole(/^(tab|button)$/, { name: 'Group' })).toBeNull();
    expect(getSegment('Participants')).toBeSelected();
  });

  describe('offline', () => {
    let services;

    beforeEach(async () => {
      services = await openSheet(createSharedServices());
      services.connectivity.setOnline(false);
      await pressButtons(/^Delete shared copy/, 'Delete, keep votes');
    });

    test('states the cached count and sync time first', () => {
      expect(screen.getByText(/^This phone has 2 votes, last synced /)).toBeVisible();
    });

    test.each([
      ['on reconnect', () => services.connectivity.setOnline(true)],
      ['on return to the foreground', () => setAppState('active')],
      ['at the next launch', () => restartApp(services)],
    ])('is queued, and completes %s', async (_, triggerQueue) => {
      await advanceTime(DOUBLE_TAP_INTERVAL_MS);
      await pressButtons('Delete anyway');
      expect(screen.getByText(/^The shared copy will be deleted once/)).toBeOnTheScreen();
      jest.spyOn(services.connectivity, 'isOnline').mockResolvedValue(true);

      await triggerQueue();
      await advanceTime(0);

      expect(services.voting.shares.size).toBe(0);
    });
  });
});

test.each([
  ['Delete both', 0, {}],
  ['Keep shared copy', 1, { s1: { id: 's1', shareSecret, status: 'detached' } }],
])(
  'deleting a shared evaluation with "%s" leaves %i shared copies',
  async (buttonName, expectedCount, expectedShares) => {
    const services = createSharedServices();
    await renderApp({ services, routes: [{ name: 'EditEvaluation', params: { evaluationId: 'e1' } }] });

    await pressButtons(/^Delete evaluation/, buttonName);

    const { evaluations, shares } = await readStoredRecords(services);
    expect({ evaluations, shares }).toEqual({ evaluations: {}, shares: expectedShares });
    expect(services.voting.shares.size).toBe(expectedCount);
  },
);

test('offers to update an outdated shared copy', async () => {
  const evaluations = [buildEvaluation({ participants: [buildParticipant()] })];

  await openSheet(createSharedServices({ records: { evaluations } }));

  expect(screen.getByRole('button', { name: 'Update shared copy' })).toBeVisible();
});

test('withdraws the failure of a close once a refresh shows that it succeeded', async () => {
  const { voting } = await openSheet(createSharedServices());
  runBeforeResponse(voting, 'closeShare', () => Promise.reject(new Error('Response lost')));

  await pressButtons(/^Close voting/);
  await advanceTime(REFRESH_INTERVAL_MS);

  expect(screen.queryByText(/reach the voting service/)).toBeNull();
});

test('a shared evaluation that the owner has not rated opens on Group', async () => {
  const evaluations = [buildEvaluation({ participants: [buildParticipant()] })];
  await renderApp({ services: createSharedServices({ records: { evaluations } }) });

  await pressButtons(/^Lunch spots/);

  expect(getSegment('Group')).toBeSelected();
});
