import type { PhotoLibrary } from '@rankshape/app/src/services/imageServices';
import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import type { Participant } from '@rankshape/core';
import { FakeVotingService } from '../fakes/fakeVotingService';
import { buildEvaluation, buildParticipants, buildRubric } from '../testing/factories';
import { buildShareOf, buildVote, buildVoteCache } from '../testing/sharingFactories';
import { generateEvaluation } from './generatedData';
import { FILMS, FLATS, LONGEST_TEXT } from './sampleData';
import { buildDetailScenario, type Scenario, type ScenarioMap } from './scenario';

function buildNamedSample(
  title: string,
  rubricName: string,
  categoryNames: string[],
  valuesByName: Record<string, (number | null)[]>,
): EvaluationWithRubric {
  const categories = categoryNames.map((name, index) => ({ id: `c${index + 1}`, name, weight: 1 }));
  return {
    rubric: buildRubric({ name: rubricName, categories }),
    evaluation: buildEvaluation({ title, participants: buildParticipants(valuesByName) }),
  };
}

const PIZZAS = buildNamedSample('Pizza night 🍕🔥', 'Pizzas 🇮🇹', ['Crust 🥖', 'Sauce 🍅', 'Cheese 🧀'], {
  'Diavola 🌶️🌶️': [9.5, 10, 8.5],
  'Quattro formaggi 🧀': [8, 7, 10],
  'Chef’s spécialité 👩🏽‍🍳': [7, 8, 6.5],
  'Funghi 🍄': [6, 6, 7],
  '🍍🍍🍍': [5, 2, 4],
});

/** Every text at its length limit in the widest characters, with ties and partial ratings. */
const WIDEST_TEXT = buildNamedSample(
  'W'.repeat(80),
  'W'.repeat(60),
  Array.from('WM東京都🍕🚀w@%Ж界', (character, index) => `${character.repeat(28)}${index + 10}`),
  Object.fromEntries(
    Array.from('WM東🍕Ж', (character) => [character.repeat(60), [9, 8, 7, 9, 6, 8, 10, 7, 9, 8, 6]]),
  ),
);

function replaceParticipants(
  sample: EvaluationWithRubric,
  participants: Participant[],
): EvaluationWithRubric {
  return { ...sample, evaluation: { ...sample.evaluation, participants } };
}

function buildExportScenario(sample: EvaluationWithRubric): Scenario {
  return buildDetailScenario(sample, { name: 'Export', params: { evaluationId: sample.evaluation.id } });
}

function buildGroupScenario(sample: EvaluationWithRubric, voteCount: number): Scenario {
  const { evaluation, rubric } = sample;
  const share = buildShareOf(sample);
  const votes = Array.from({ length: voteCount }, (_, voteIndex) => {
    const { participants } = generateEvaluation({
      participantCount: evaluation.participants.length,
      categoryCount: rubric.categories.length,
      seed: voteIndex + 1,
    }).evaluation;
    return buildVote(
      `Voter ${voteIndex + 1}`,
      participants.map(({ ratings }) => Object.values(ratings)),
    );
  });
  const voting = new FakeVotingService();
  voting.addShare(share, votes);
  const { records, routes } = buildExportScenario(sample);
  return {
    services: { voting },
    routes,
    records: { ...records, shares: [share], voteCaches: [buildVoteCache({}, { share, votes })] },
  };
}

function buildPhotoLibraryScenario(sample: EvaluationWithRubric, overrides: Partial<PhotoLibrary>): Scenario {
  const photoLibrary: PhotoLibrary = {
    requestAddPermission: async () => true,
    saveImage: async () => undefined,
    ...overrides,
  };
  return { ...buildExportScenario(sample), services: { photoLibrary } };
}

function generateLargeSample(participantCount: number): EvaluationWithRubric {
  return generateEvaluation({ participantCount, categoryCount: 12 });
}

export const exportScenarios: ScenarioMap = {
  export: () => buildExportScenario(FLATS),
  'export-group': () => buildGroupScenario(FLATS, 3),
  'export-group-no-votes': () => buildGroupScenario(FLATS, 0),
  'export-four-rated': () => buildExportScenario(FILMS),
  'export-one-rated': () =>
    buildExportScenario(replaceParticipants(FLATS, FLATS.evaluation.participants.slice(-2))),
  'export-none-rated': () =>
    buildExportScenario(replaceParticipants(FLATS, FLATS.evaluation.participants.slice(-1))),
  'export-emoji': () => buildExportScenario(PIZZAS),
  'export-longest': () => buildGroupScenario(LONGEST_TEXT, 12),
  'export-widest': () => buildExportScenario(WIDEST_TEXT),
  'export-150': () => buildExportScenario(generateLargeSample(150)),
  'export-1000': () => buildExportScenario(generateLargeSample(1000)),
  'export-permission-denied': () =>
    buildPhotoLibraryScenario(FLATS, { requestAddPermission: async () => false }),
  'export-save-failure': () =>
    buildPhotoLibraryScenario(FLATS, {
      saveImage: () => Promise.reject(new Error('Simulated failure of saveImage')),
    }),
  'export-save-pending': () =>
    buildPhotoLibraryScenario(generateLargeSample(150), { saveImage: () => new Promise(() => undefined) }),
};
