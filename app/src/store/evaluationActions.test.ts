import { STARTERS } from '@rankshape/core';
import { createTestServices } from '@rankshape/dev/testing/testServices';
import { commitChanges } from './commitChanges';
import { createEvaluation, deleteEvaluation } from './evaluationActions';
import { loadRuntime } from './runtime';

const TEXT = { title: 'Dinner', note: '' };

async function createFromStarter(services = createTestServices()) {
  const runtime = await loadRuntime(services);
  const evaluationId = createEvaluation(runtime, TEXT, STARTERS[0]);
  const getRubrics = () => Object.values(runtime.store.getState().rubrics);
  return { runtime, evaluationId, getRubrics };
}

test('each use of a starter makes a new copy', async () => {
  const { runtime, getRubrics } = await createFromStarter();

  createEvaluation(runtime, TEXT, STARTERS[0]);

  expect(getRubrics()).toHaveLength(2);
});

describe('deleting an evaluation', () => {
  test('deletes its unmodified starter copy', async () => {
    const { runtime, evaluationId, getRubrics } = await createFromStarter();

    deleteEvaluation(runtime, evaluationId);

    expect(getRubrics()).toEqual([]);
  });

  test('keeps a modified starter copy', async () => {
    const { runtime, evaluationId, getRubrics } = await createFromStarter();
    const [rubric] = getRubrics();
    commitChanges(runtime, [
      { collection: 'rubrics', record: { ...rubric, categories: [...rubric.categories].reverse() } },
    ]);

    deleteEvaluation(runtime, evaluationId);

    expect(getRubrics()).toHaveLength(1);
  });

  test('keeps a starter copy that another evaluation uses', async () => {
    const { runtime, evaluationId, getRubrics } = await createFromStarter();
    createEvaluation(runtime, TEXT, getRubrics()[0]);

    deleteEvaluation(runtime, evaluationId);

    expect(getRubrics()).toHaveLength(1);
  });

  test('keeps a starter copy while another evaluation is unreadable', async () => {
    const services = createTestServices();
    services.storage.values.set('evaluations/damaged', '{');
    const { runtime, evaluationId, getRubrics } = await createFromStarter(services);

    deleteEvaluation(runtime, evaluationId);

    expect(getRubrics()).toHaveLength(1);
  });
});
