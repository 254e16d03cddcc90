import { getSortedLabels, renderDetail } from '@rankshape/dev/testing/detailDriver';
import { buildParticipants } from '@rankshape/dev/testing/factories';
import { advanceTime } from '@rankshape/dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

const SEGMENTS = ['participants', 'leaderboard', 'tiers'];
const participants = buildParticipants({ Alpha: [], Beta: [9, 5, 5], Gamma: [2, 9, 9] });

function buildTeams(teamCount, otherValuesByName = {}) {
  const teams = Array.from({ length: teamCount }, (_, index) => [`Team ${index + 1}`, [9, 9, 9]]);
  return buildParticipants({ ...Object.fromEntries(teams), ...otherValuesByName });
}

test.each(SEGMENTS)('opens a participant from the %s segment', async (segment) => {
  const { user } = await renderDetail(participants, segment);

  await user.press(screen.getByLabelText(/Beta, 56.7, tier C/));

  expect(screen.getByLabelText('Edit name, Beta')).toBeVisible();
});

test.each(SEGMENTS)(
  'mounts as many rows for 1,000 participants as for 200 in the %s segment',
  async (segment) => {
    async function countMountedRows(teamCount) {
      await renderDetail(buildTeams(teamCount), segment);
      await advanceTime(1000);
      return screen.getAllByText(/^Team \d+$/).length;
    }

    expect(await countMountedRows(1000)).toBe(await countMountedRows(200));
  },
);

test.each(SEGMENTS)('offers Add participant in an empty %s segment', async (segment) => {
  await renderDetail([], segment);

  expect(screen.getByRole('button', { name: 'Add participant' })).toBeVisible();
});

describe('Participants', () => {
  test('searches names, ignoring case and accents', async () => {
    const { user } = await renderDetail(buildTeams(9, { 'Équipe Bleue': [] }));

    await user.paste(screen.getByLabelText('Search participants'), 'equipe');

    expect(getSortedLabels(/^(Team|Équipe)/)).toEqual(['Équipe Bleue, Not rated yet']);
  });

  test('filters to those that are not fully rated', async () => {
    const { user } = await renderDetail(buildTeams(9, { 'Team Late': [7] }));

    await user.press(screen.getByRole('radio', { name: 'Not fully rated (1)' }));

    expect(getSortedLabels(/^Team/)).toEqual(['Team Late, 70.0, tier B, 1 of 3 rated']);
  });

  test('keeps the filter for Next participant', async () => {
    const { user } = await renderDetail(buildTeams(9, { 'Team 1': [], 'Team 5': [] }));
    await user.press(screen.getByRole('radio', { name: 'Not fully rated (2)' }));
    await user.press(screen.getByLabelText(/^Team 1/));

    await user.press(screen.getByLabelText('Next participant'));

    expect(screen.getByLabelText('Edit name, Team 5')).toBeVisible();
  });

  test('explains a search without a match', async () => {
    const { user } = await renderDetail(buildTeams(9));

    await user.paste(screen.getByLabelText('Search participants'), 'pizza');

    expect(screen.getByText('No participant here matches “pizza”.')).toBeVisible();
  });

  test('has no search field in a short list', async () => {
    await renderDetail(participants);

    expect(screen.queryByLabelText('Search participants')).toBeNull();
  });

  test('names the limit instead of adding participant 1,001', async () => {
    const { user } = await renderDetail(buildTeams(1000));

    await user.press(screen.getByLabelText('Add participant'));

    expect(screen.getByText('An evaluation holds up to 1,000 participants.')).toBeOnTheScreen();
  });
});

describe('Leaderboard', () => {
  test('lists an unrated participant last, with a dash', async () => {
    await renderDetail(participants, 'leaderboard');

    const rows = screen.getAllByLabelText(/Alpha|Beta|Gamma/);

    expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
      'Rank 1, Gamma, 78.3, tier B',
      'Rank 2, Beta, 56.7, tier C',
      'Alpha, Not rated yet',
    ]);
    expect(rows[2]).toHaveTextContent(/—/);
  });

  test('shows the margin of the leader', async () => {
    await renderDetail(participants, 'leaderboard');

    expect(screen.getByText('Leads by 21.6')).toBeVisible();
  });

  test('labels equal scores as tied', async () => {
    await renderDetail(buildTeams(2), 'leaderboard');

    expect(screen.getAllByText('Tied')).toHaveLength(2);
  });

  test('sorts by one category and shows its rating', async () => {
    const { user } = await renderDetail(participants, 'leaderboard');

    await user.press(screen.getByRole('radio', { name: 'Taste' }));

    expect(getSortedLabels(/^Rank/)).toEqual([
      'Rank 1, Beta, 9.0 out of 10, 56.7 overall',
      'Rank 2, Gamma, 2.0 out of 10, 78.3 overall',
    ]);
  });
});

test('Tiers puts an unrated participant in no tier', async () => {
  await renderDetail(participants, 'tiers');

  expect(screen.queryByText('Alpha')).toBeNull();
  expect(screen.getByText('1 participant is not rated yet.')).toBeVisible();
});
