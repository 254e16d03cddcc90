import { MAX_PARTICIPANT_COUNT, STARTERS } from '@rankshape/core';
import { generateEvaluation } from '@rankshape/dev/scenarios/generatedData';
import { buildEvaluation, buildParticipant, buildRubric } from '@rankshape/dev/testing/factories';
import { loadOfflineRuntime, reloadRecords } from '@rankshape/dev/testing/offlineRuntime';
import { createEvaluation, deleteEvaluation, updateEvaluationText } from '../store/evaluationActions';
import { saveParticipant } from '../store/participantActions';
import { serializeRecord } from './records';

const RECORDS = { rubrics: [buildRubric()], evaluations: [buildEvaluation(), buildEvaluation({ id: 'e2' })] };
const TEXT = { title: 'Dinner', note: '' };

async function launchRuntime(rawValues = {}) {
  const runtime = await loadOfflineRuntime(RECORDS, rawValues);
  const { storage } = runtime.services;
  storage.writtenKeys.length = 0;
  return { runtime, storage };
}

test('a restart loads exactly what was in memory', async () => {
  const { runtime } = await launchRuntime();
  const evaluationId = createEvaluation(runtime, { title: '寿司 🍣', note: 'مطعم' }, STARTERS[0]);
  saveParticipant(runtime, evaluationId, buildParticipant({ name: '👩‍🚀', ratings: { c1: 0 } }));
  const { rubrics, evaluations } = runtime.store.getState();

  expect(await reloadRecords(runtime)).toEqual(expect.objectContaining({ rubrics, evaluations }));
});

test('a change writes only its own record', async () => {
  const { runtime, storage } = await launchRuntime();

  saveParticipant(runtime, 'e2', buildParticipant());
  await runtime.writeQueue.flushChanges();

  expect(storage.writtenKeys).toEqual(['evaluations/e2']);
});

test('a launch reads no vote cache', async () => {
  const { storage } = await launchRuntime({ 'voteCaches/e1': '{}' });

  expect(storage.readKeys).not.toContain('voteCaches/e1');
});

describe('a crash leaves only readable records', () => {
  test.each([0, 1])('after %d writes of creating an evaluation from a starter', async (writeCount) => {
    const { runtime, storage } = await launchRuntime();
    storage.remainingWriteCount = writeCount;

    createEvaluation(runtime, TEXT, STARTERS[0]);

    expect((await reloadRecords(runtime)).unreadableRecords).toEqual([]);
  });

  test.each([0, 1, 2])(
    'after %d writes of deleting an evaluation and its starter copy',
    async (writeCount) => {
      const { runtime, storage } = await launchRuntime();
      const evaluationId = createEvaluation(runtime, TEXT, STARTERS[0]);
      await runtime.writeQueue.flushChanges();
      storage.remainingWriteCount = writeCount;

      deleteEvaluation(runtime, evaluationId);

      expect((await reloadRecords(runtime)).unreadableRecords).toEqual([]);
    },
  );
});

test('a retry after a failed write stores the waiting changes in order', async () => {
  const { runtime, storage } = await launchRuntime();
  storage.remainingWriteCount = 0;
  updateEvaluationText(runtime, 'e2', TEXT);
  updateEvaluationText(runtime, 'e1', TEXT);
  await runtime.writeQueue.flushChanges();

  storage.remainingWriteCount = Infinity;
  await runtime.writeQueue.flushChanges();

  expect(storage.writtenKeys).toEqual(['evaluations/e2', 'evaluations/e1']);
});

describe.each([
  ['truncated JSON', '{"schemaVersion":1,"id', 'corrupt'],
  [
    'an off-step rating',
    serializeRecord(buildEvaluation({ participants: [buildParticipant({ ratings: { c1: 7.3 } })] })),
    'corrupt',
  ],
  ['a newer schemaVersion', '{"schemaVersion":2}', 'newer-version'],
])('an evaluation with %s', (_, value, reason) => {
  test(`is reported as ${reason}, and the others load`, async () => {
    const { runtime } = await launchRuntime({ 'evaluations/e1': value });

    expect(runtime.store.getState().unreadableRecords).toEqual([
      { collection: 'evaluations', id: 'e1', reason },
    ]);
    expect(Object.keys(runtime.store.getState().evaluations)).toEqual(['e2']);
  });

  test('stays untouched by other changes', async () => {
    const { runtime, storage } = await launchRuntime({ 'evaluations/e1': value });

    deleteEvaluation(runtime, 'e2');
    await runtime.writeQueue.flushChanges();

    expect(storage.values.get('evaluations/e1')).toBe(value);
  });
});

test('an evaluation is unreadable for the same reason as its rubric', async () => {
  const { runtime } = await launchRuntime({ 'rubrics/r1': '{"schemaVersion":2}' });

  expect(runtime.store.getState().unreadableRecords).toContainEqual({
    collection: 'evaluations',
    id: 'e1',
    reason: 'newer-version',
  });
});

test('the largest evaluation fits the 2 MiB that Android can read', () => {
  const { evaluation } = generateEvaluation({ participantCount: MAX_PARTICIPANT_COUNT, categoryCount: 12 });
  const participants = evaluation.participants.map((participant) => ({
    ...participant,
    name: '🍕'.repeat(60),
    note: '🍕'.repeat(300),
  }));

  expect(Buffer.byteLength(serializeRecord({ ...evaluation, participants }))).toBeLessThan(2 * 1024 * 1024);
});
