import { generateEvaluation } from '@rankshape/dev/scenarios/generatedData';
import { buildEvaluation, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { readStoredRecords, renderApp } from '@rankshape/dev/testing/renderApp';
import { getSegment, pressButtons, selectWeight } from '@rankshape/dev/testing/screenActions';
import { screen } from '@testing-library/react-native';

const PARTICIPANTS = buildParticipants({ Alpha: [2, 8, 8], Beta: [10, 6, 6], Gamma: [] });

async function openFromLeaderboard({ rubric = buildRubric(), participants = PARTICIPANTS } = {}) {
  const app = await renderApp({
    records: { rubrics: [rubric], evaluations: [buildEvaluation({ rubricId: rubric.id, participants })] },
    routes: [{ name: 'EvaluationDetail', params: { evaluationId: 'e1', segment: 'leaderboard' } }],
  });
  await pressButtons('Adjust weights');
  return app;
}

test('shows a changed ranking and each rank change 2 taps from the Leaderboard', async () => {
  await openFromLeaderboard();

  await selectWeight('Taste', 5);

  expect(screen.getByLabelText('Rank 1, Beta, up 1, 80.0, tier A')).toBeVisible();
  expect(screen.getByLabelText('Rank 2, Alpha, down 1, 50.0, tier C')).toBeVisible();
});

test('stores nothing before Save weights', async () => {
  const { services } = await openFromLeaderboard();

  await selectWeight('Taste', 5);

  expect((await readStoredRecords(services)).rubrics.r1).toEqual(buildRubric());
});

test('Reset restores the saved ranking', async () => {
  await openFromLeaderboard();
  await selectWeight('Taste', 5);

  await pressButtons('Reset');

  expect(screen.getByLabelText('Rank 1, Alpha, 70.0, tier B')).toBeVisible();
});

test('Apply returns to the Leaderboard with the new ranking', async () => {
  await openFromLeaderboard();
  await selectWeight('Taste', 5);
  await pressButtons('Save weights');

  await pressButtons('Apply to 1 evaluation');

  expect(screen.getByRole('button', { name: /^Rank 1, Beta, 80.0/ })).toBeVisible();
});

test('Save as new rubric moves the evaluation and keeps the original rubric', async () => {
  const { services } = await openFromLeaderboard();
  await selectWeight('Taste', 5);
  await pressButtons('Save weights');

  await pressButtons('Save as new rubric');

  const { rubrics, evaluations } = await readStoredRecords(services);
  expect(rubrics[evaluations.e1.rubricId].categories[0].weight).toBe(5);
  expect(rubrics.r1).toEqual(buildRubric());
});

test('asks before leaving with changed weights', async () => {
  await openFromLeaderboard();
  await selectWeight('Taste', 5);

  await pressButtons('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('counts the participants that have no rank', async () => {
  await openFromLeaderboard();

  expect(screen.getByText('1 participant is not rated yet.')).toBeVisible();
});

test('leads to Participants when no participant is rated', async () => {
  await openFromLeaderboard({ participants: buildParticipants({ Alpha: [] }) });

  await pressButtons('Go to participants');

  expect(getSegment('Participants')).toBeSelected();
});

test('renders only the visible rows of 1,000 participants', async () => {
  const { rubric, evaluation } = generateEvaluation({ participantCount: 1000, categoryCount: 12 });

  await openFromLeaderboard({ rubric, participants: evaluation.participants });

  expect(screen.getAllByLabelText(/^Rank \d/).length).toBeLessThan(30);
});
