import { setAppState } from '@rankshape/dev/testing/deviceEvents';
import { buildEvaluation, buildParticipants, TIMESTAMP } from '@rankshape/dev/testing/factories';
import { advanceTime } from '@rankshape/dev/testing/renderApp';
import { renderDetailWithServices } from '@rankshape/dev/testing/sharingDriver';
import { buildActiveShare, buildVote, DEFAULT_VOTES } from '@rankshape/dev/testing/sharingFactories';
import { createSharedServices, createUnsharedServices } from '@rankshape/dev/testing/sharingServices';
import { getSegment, pressButtons } from '@rankshape/dev/testing/screenActions';
import { screen, userEvent } from '@testing-library/react-native';
import * as groupSummary from '../../../sharing/groupSummary';
import { formatTimestamp } from '../../../sharing/sharingDescriptions';
import { REFRESH_INTERVAL_MS } from '../../../sharing/useVoteSync';

const { shareId } = buildActiveShare();

function renderGroup(options?) {
  return renderDetailWithServices(createSharedServices(options), 'group');
}

function renderWithParticipants(valuesByName) {
  return renderGroup({
    records: { evaluations: [buildEvaluation({ participants: buildParticipants(valuesByName) })] },
  });
}

test('is absent from an evaluation that is not shared', async () => {
  await renderDetailWithServices(createUnsharedServices());

  expect(screen.queryByRole(/^(tab|button)$/, { name: 'Group' })).toBeNull();
});

test.each([
  ['Waiting for the first vote', 'before the first vote', { votes: [] }],
  [
    'No votes to show',
    'when voting closed without votes',
    { votes: [], share: buildActiveShare({ open: false }) },
  ],
  ['No group scores yet', 'when every ballot skips everything', { votes: [buildVote('Bystander', [])] }],
])('shows "%s" %s', async (expectedTitle, _, options) => {
  await renderGroup(options);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

describe('results', () => {
  test('rank participants with scores, tiers and voter counts', async () => {
    await renderGroup();

    expect(
      screen.getByRole('button', { name: 'Rank 1, Alpha, 80.0, tier A, 2 voters · you gave 60.0' }),
    ).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Rank 2, Beta, 50.0, tier C, 2 voters · you gave 90.0' }),
    ).toBeVisible();
  });

  test('overlay the radar of the group on that of the owner for the selected participant', async () => {
    await renderGroup();

    await pressButtons(/^Rank 2/);

    expect(screen.getByLabelText(/You: Taste 9.0 out of 10.*Group: Taste 5.0 out of 10/)).toBeVisible();
  });

  test('list the mean and range of each category', async () => {
    await renderGroup();

    await pressButtons(/^Rank 1/);

    expect(screen.getByLabelText('Service, mean 8.0, 7.5 to 8.5')).toBeVisible();
  });

  test('name the most divided category', async () => {
    await renderGroup();

    expect(screen.getByText('Most divided on Taste: from 6.0 to 10.0')).toBeVisible();
  });

  test('show the group alone when the owner rated nothing', async () => {
    await renderWithParticipants({ Alpha: [], Beta: [] });

    expect(screen.getByLabelText(/^Radar chart. Group: Taste 8.0/)).toBeVisible();
  });

  test('are also shown as tier rows that open the details', async () => {
    await renderGroup();

    await userEvent.press(screen.getByRole('radio', { name: 'Tier rows' }));
    await pressButtons('Beta, 50.0, tier C');

    expect(screen.getByText('Group rank 2')).toBeVisible();
  });
});

describe('updates', () => {
  test.each([
    ['on Refresh', () => pressButtons('Refresh')],
    ['automatically', () => advanceTime(REFRESH_INTERVAL_MS)],
  ])('show a new vote %s', async (_, triggerUpdate) => {
    const { voting } = await renderGroup();
    voting.addVote(shareId, buildVote('Latecomer', []));

    await triggerUpdate();

    expect(screen.getByText('3 votes')).toBeVisible();
  });

  test('cost one read and no recomputation for an unchanged share', async () => {
    const computeSummary = jest.spyOn(groupSummary, 'computeGroupSummary');
    const { voting } = await renderGroup();
    voting.requestNames.length = 0;

    await advanceTime(REFRESH_INTERVAL_MS);

    expect(voting.requestNames).toEqual(['fetchShare']);
    expect(computeSummary).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['in the background', () => setAppState('background')],
    ['on another segment', () => userEvent.press(getSegment('Tiers'))],
    ['under another screen', () => pressButtons('Edit evaluation')],
  ])('stop %s', async (_, leaveGroup) => {
    const { voting } = await renderGroup();
    await leaveGroup();
    voting.requestNames.length = 0;

    await advanceTime(2 * REFRESH_INTERVAL_MS);

    expect(voting.requestNames).toEqual([]);
  });

  test('an edit offers Update shared copy on the other segments too', async () => {
    await renderWithParticipants({ Alpha: [], Gamma: [] });

    await userEvent.press(getSegment('Participants'));

    expect(screen.getByRole('button', { name: 'Update shared copy' })).toBeVisible();
  });

  test('Update shared copy uploads an edit and removes its banner', async () => {
    const { voting } = await renderWithParticipants({ Alpha: [], Beta: [], Gamma: [] });

    await pressButtons('Update shared copy');

    expect(voting.shares.get(shareId).sharedPayload.participants).toHaveLength(3);
    expect(screen.queryByText('Edited since sharing.')).toBeNull();
  });
});

describe('failures', () => {
  test('offline shows the cached votes with the last sync time', async () => {
    const services = createSharedServices();
    services.connectivity.setOnline(false);

    await renderDetailWithServices(services, 'group');

    expect(screen.getByText('Group 80.0')).toBeVisible();
    expect(screen.getByText(`Offline · last synced ${formatTimestamp(TIMESTAMP)}`)).toBeVisible();
  });

  test('a failed automatic update shows in the sync line only', async () => {
    const { voting } = await renderGroup();
    voting.failureReason = 'unreachable';

    await advanceTime(REFRESH_INTERVAL_MS);

    expect(screen.getByText(/^Couldn’t update · last synced/)).toBeVisible();
    expect(screen.queryByText(/try again/)).toBeNull();
  });

  test('a failed Refresh says that the service is unreachable', async () => {
    const { voting } = await renderGroup();
    voting.failureReason = 'unreachable';

    await pressButtons('Refresh');

    expect(screen.getByText('Couldn’t reach the voting service, try again.')).toBeOnTheScreen();
  });

  test('unlinking a share that is gone keeps its votes', async () => {
    const { voting } = await renderGroup();
    voting.shares.clear();

    await pressButtons('Refresh', 'Unlink');

    expect(screen.getByText(/^Link deleted/)).toBeVisible();
    expect(screen.getByText('2 votes')).toBeVisible();
  });

  test('an unreadable cache is reported', async () => {
    const services = createUnsharedServices();
    services.storage.values.set('voteCaches/e1', '{');

    await renderDetailWithServices(services, 'group');

    expect(screen.getByText(/^The votes saved on this phone are damaged/)).toBeVisible();
  });
});

describe('the voter list', () => {
  test('marks nicknames that differ only in case as repeated', async () => {
    await renderGroup({ votes: [...DEFAULT_VOTES, buildVote('NIGHT OWL', [])] });

    await pressButtons('3 votes');

    expect(screen.getAllByRole('button', { name: /^night owl,.*Repeated nickname$/i })).toHaveLength(2);
    expect(screen.getAllByText('Repeated nickname')).toHaveLength(2);
  });

  test('shows the time and the scores of a voter', async () => {
    await renderGroup();

    await pressButtons('2 votes', `Night owl, ${formatTimestamp(TIMESTAMP)}, Top pick: Alpha`);

    expect(screen.getByLabelText('85.0, tier A')).toBeVisible();
  });

  test('leaves a vote out of the results', async () => {
    await renderGroup();

    await pressButtons('2 votes', /^Night owl/, /^Leave this vote out/, 'Close', 'Back');

    expect(screen.getByText('1 of 2 votes')).toBeVisible();
    expect(screen.getByText('Group 75.0')).toBeVisible();
  });

  test('puts a vote back', async () => {
    await renderGroup();

    await pressButtons(
      '2 votes',
      /^Night owl/,
      /^Leave this vote out/,
      /^Count this vote again/,
      'Close',
      'Back',
    );

    expect(screen.getByText('Group 80.0')).toBeVisible();
  });
});
