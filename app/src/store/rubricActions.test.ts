import {
  buildCategories,
  buildEvaluation,
  buildParticipants,
  buildRubric,
} from '@rankshape/dev/testing/factories';
import { loadOfflineRuntime, reloadRecords } from '@rankshape/dev/testing/offlineRuntime';
import { createRubric, deleteRubric, saveAsNewRubric, updateRubric } from './rubricActions';

const CATEGORIES = buildCategories([1, 2, 3, 4]);
const RATINGS = { c1: 0, c2: 6, c3: 7, c4: 8 };
const REMAINING_RATINGS = { c2: 6, c3: 7, c4: 8 };
const RUBRIC = buildRubric({ categories: CATEGORIES });
const EVALUATIONS = ['e1', 'e2'].map((id) =>
  buildEvaluation({ id, participants: buildParticipants({ Alpha: [0, 6, 7, 8] }) }),
);

async function createRuntime(evaluations = EVALUATIONS) {
  const runtime = await loadOfflineRuntime({ rubrics: [RUBRIC], evaluations });
  runtime.services.storage.writtenKeys.length = 0;
  return runtime;
}

/** Returns the stored categories and ratings of `e1` and `e2`. */
async function reloadEvaluations(runtime) {
  const { evaluations, rubrics } = await reloadRecords(runtime);
  return [evaluations.e1, evaluations.e2].map(({ rubricId, participants }) => ({
    categories: rubrics[rubricId].categories,
    ratings: participants[0].ratings,
  }));
}

describe.each([
  ['renaming', [{ ...CATEGORIES[0], name: 'Flavor' }, ...CATEGORIES.slice(1)], RATINGS],
  ['reordering', [...CATEGORIES].reverse(), RATINGS],
  ['adding', [...CATEGORIES, { id: 'c5', name: 'View', weight: 5 }], RATINGS],
  ['removing', CATEGORIES.slice(1), REMAINING_RATINGS],
])('%s a category', (_, categories, expectedRatings) => {
  const draft = { name: RUBRIC.name, categories };
  const changed = { categories, ratings: expectedRatings };
  const unchanged = { categories: CATEGORIES, ratings: RATINGS };

  test('with updateRubric changes every evaluation', async () => {
    const runtime = await createRuntime();

    updateRubric(runtime, 'r1', draft);

    expect(await reloadEvaluations(runtime)).toEqual([changed, changed]);
  });

  test('with saveAsNewRubric changes only the given evaluation', async () => {
    const runtime = await createRuntime();

    saveAsNewRubric(runtime, 'r1', draft, 'e1');

    expect(await reloadEvaluations(runtime)).toEqual([changed, unchanged]);
  });

  test('with saveAsNewRubric and no evaluation changes none', async () => {
    const runtime = await createRuntime();

    const { id } = saveAsNewRubric(runtime, 'r1', draft);

    expect((await reloadRecords(runtime)).rubrics[id].categories).toEqual(categories);
    expect(await reloadEvaluations(runtime)).toEqual([unchanged, unchanged]);
  });
});

test.each([
  ['updateRubric', 0, updateRubric],
  ['updateRubric', 1, updateRubric],
  ['updateRubric', 2, updateRubric],
  ['saveAsNewRubric', 0, saveAsNewRubric],
  ['saveAsNewRubric', 1, saveAsNewRubric],
])(
  'a crash of %s after %i writes keeps the rating of every remaining category',
  async (_, writeCount, saveRubric) => {
    const runtime = await createRuntime();
    runtime.services.storage.remainingWriteCount = writeCount;

    saveRubric(runtime, 'r1', { name: RUBRIC.name, categories: CATEGORIES.slice(1) }, 'e1');

    expect(await runtime.writeQueue.flushChanges()).toBe(false);
    for (const { categories, ratings } of await reloadEvaluations(runtime)) {
      expect(categories.map(({ id }) => ratings[id])).toEqual(categories.map(({ id }) => RATINGS[id]));
    }
  },
);

test('updateRubric writes no evaluation when no rating is deleted', async () => {
  const runtime = await createRuntime();

  updateRubric(runtime, 'r1', { name: RUBRIC.name, categories: buildCategories([5, 5, 5, 5]) });
  await runtime.writeQueue.flushChanges();

  expect(runtime.services.storage.writtenKeys).toEqual(['rubrics/r1']);
});

test('updateRubric rejects an invalid draft and changes nothing', async () => {
  const runtime = await createRuntime();

  expect(() => updateRubric(runtime, 'r1', { name: 'Two', categories: CATEGORIES.slice(2) })).toThrow(
    'must have 3 to 12 items',
  );
  expect(runtime.store.getState().rubrics.r1).toEqual(RUBRIC);
});

test.each([
  [' cafés ', 'cafés (2)'],
  ['Bars', 'Bars'],
])('saveAsNewRubric stores the name %j as %j', async (name, expectedName) => {
  const runtime = await createRuntime();

  expect(saveAsNewRubric(runtime, 'r1', { name, categories: CATEGORIES }).name).toBe(expectedName);
});

test('createRubric normalizes the text', async () => {
  const runtime = await createRuntime();

  expect(createRubric(runtime, { name: ' Rose\u0301 ', categories: CATEGORIES }, null).name).toBe('Rosé');
});

test('deleteRubric rejects a rubric in use', async () => {
  const runtime = await createRuntime();

  expect(() => deleteRubric(runtime, 'r1')).toThrow('must identify an unused rubric');
});

test('deleteRubric rejects any rubric while an evaluation is unreadable', async () => {
  const runtime = await createRuntime([buildEvaluation({ title: '' })]);

  expect(() => deleteRubric(runtime, 'r1')).toThrow('while an evaluation is unreadable');
});
