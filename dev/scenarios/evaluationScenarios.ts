import type { DetailSegment } from '@rankshape/app/src/navigation/routes';
import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import { MemoryStorage } from '../fakes/memoryStorage';
import { buildCategories, buildEvaluation, buildRubric } from '../testing/factories';
import { generateEvaluation } from './generatedData';
import { buildRecords, FILMS, FLATS, LONGEST_TEXT, OFFERS, WINES } from './sampleData';
import { buildDetailScenario, type Scenario, type ScenarioMap } from './scenario';

function buildEditorScenario(sample: EvaluationWithRubric, participantIndex: number): Scenario {
  const { id: evaluationId, participants } = sample.evaluation;
  const participantId = participants[participantIndex]?.id ?? 'new';
  return buildDetailScenario(sample, { name: 'ParticipantEditor', params: { evaluationId, participantId } });
}

function buildSegmentScenario(segment: DetailSegment): Scenario {
  const params = { evaluationId: FLATS.evaluation.id, segment };
  return { records: buildRecords(FLATS), routes: [{ name: 'EvaluationDetail', params }] };
}

function buildUnreadableScenario(): Scenario {
  const storage = new MemoryStorage(buildRecords(FLATS));
  storage.values.set('evaluations/truncated', '{"schemaVersion":1,"id":"trunc');
  storage.values.set('evaluations/newer', '{"schemaVersion":2}');
  return { services: { storage } };
}

function buildWriteFailureScenario(): Scenario {
  const storage = new MemoryStorage(buildRecords(FLATS));
  storage.remainingWriteCount = 0;
  return { ...buildDetailScenario(FLATS), services: { storage } };
}

function buildLaunchFailureScenario(): Scenario {
  const storage = new MemoryStorage();
  storage.getAllKeys = () => Promise.reject(new Error('Simulated failure of getAllKeys'));
  return { services: { storage } };
}

export const evaluationScenarios: ScenarioMap = {
  empty: () => ({}),
  evaluations: () => ({ records: buildRecords(FLATS, WINES, FILMS, OFFERS) }),
  'evaluations-longest': () => ({
    records: buildRecords(LONGEST_TEXT, { rubric: buildRubric(), evaluation: buildEvaluation() }),
  }),
  'unreadable-records': buildUnreadableScenario,
  'write-failure': buildWriteFailureScenario,
  'launch-failure': buildLaunchFailureScenario,
  detail: () => buildDetailScenario(FLATS),
  leaderboard: () => buildSegmentScenario('leaderboard'),
  tiers: () => buildSegmentScenario('tiers'),
  'detail-tied': () => buildDetailScenario(FILMS),
  'detail-longest': () => buildDetailScenario(LONGEST_TEXT),
  'detail-1': () => buildDetailScenario(generateEvaluation({ participantCount: 1, categoryCount: 3 })),
  'detail-100': () => buildDetailScenario(generateEvaluation({ participantCount: 100, categoryCount: 12 })),
  'detail-1000': () => buildDetailScenario(generateEvaluation({ participantCount: 1000, categoryCount: 12 })),
  'five-equal-weights': () =>
    buildDetailScenario({
      rubric: buildRubric({ categories: buildCategories([1, 1, 1, 1, 1]) }),
      evaluation: buildEvaluation(),
    }),
  editor: () => buildEditorScenario(FLATS, 1),
  'editor-new': () => buildEditorScenario(FLATS, FLATS.evaluation.participants.length),
  'editor-longest': () => buildEditorScenario(LONGEST_TEXT, 0),
  'editor-10': () => buildEditorScenario(generateEvaluation({ participantCount: 10, categoryCount: 12 }), 0),
  'editor-1000': () =>
    buildEditorScenario(generateEvaluation({ participantCount: 1000, categoryCount: 12 }), 0),
};
