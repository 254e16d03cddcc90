import type { Vote } from '@rankshape/app/src/services/votingService';
import type { ActiveShare } from '@rankshape/app/src/storage/shareRecord';
import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import { MAX_RATING, MAX_SHARED_PARTICIPANT_COUNT, MAX_VOTE_COUNT } from '@rankshape/core';
import { FakeConnectivity } from '../fakes/fakeConnectivity';
import { FakeVotingService } from '../fakes/fakeVotingService';
import { MemoryStorage } from '../fakes/memoryStorage';
import { TIMESTAMP } from '../testing/factories';
import { buildShareOf, buildVote, buildVoteCache } from '../testing/sharingFactories';
import { createSeededRandom, generateEvaluation } from './generatedData';
import { buildRecords, FILMS, FLATS, LONGEST_TEXT, OFFERS, WINES } from './sampleData';
import { buildDetailScenario, type Scenario, type ScenarioMap } from './scenario';

const NICKNAMES = ['Night owl', 'Early bird', 'Plant parent', 'night owl'];
const LONGEST_NICKNAMES = ['The judge from the coast guard', 'W'.repeat(30), '審査員 🦊', 'w'.repeat(30)];
const VOTE_INTERVAL_MS = 7 * 60_000;

/** Returns one repeatable vote per nickname, scattered around the owner's ratings. */
export function generateVotes({ evaluation }: EvaluationWithRubric, nicknames: string[]): Vote[] {
  const getRandom = createSeededRandom(3);
  const scatterRating = (rating: number | null): number =>
    Math.max(0, Math.min(MAX_RATING, Math.round(2 * ((rating ?? 5) - 4 + 6 * getRandom())) / 2));
  return nicknames.map((nickname, index) => ({
    id: `vote-${index + 1}`,
    nickname,
    submittedAt: new Date(Date.parse(TIMESTAMP) - index * VOTE_INTERVAL_MS).toISOString(),
    values: Object.fromEntries(
      evaluation.participants.map(({ id, ratings }) => [
        id,
        Object.fromEntries(
          Object.entries(ratings).map(([categoryId, rating]) => [categoryId, scatterRating(rating)]),
        ),
      ]),
    ),
  }));
}

export function generateNicknames(voteCount: number): string[] {
  return Array.from({ length: voteCount }, (_, index) => `Voter ${index + 1}`);
}

interface GroupOptions {
  sample?: EvaluationWithRubric;
  votes?: Vote[];
  share?: ActiveShare;
  isOnline?: boolean;
  failureReason?: FakeVotingService['failureReason'];
}

function buildGroupScenario({
  sample = FLATS,
  votes = generateVotes(sample, NICKNAMES),
  share = buildShareOf(sample),
  isOnline = true,
  failureReason = null,
}: GroupOptions = {}): Scenario {
  const voting = new FakeVotingService();
  voting.addShare(share, votes);
  voting.failureReason = failureReason;
  const voteCaches = votes.length > 0 ? [buildVoteCache({}, { share, votes })] : [];
  return {
    records: { ...buildRecords(sample), shares: [share], voteCaches },
    routes: [{ name: 'EvaluationDetail', params: { evaluationId: sample.evaluation.id, segment: 'group' } }],
    services: { voting, connectivity: new FakeConnectivity({ isOnline }) },
  };
}

function buildKeptVotesScenario(): Scenario {
  const scenario = buildGroupScenario();
  return { ...scenario, records: { ...scenario.records, shares: [] } };
}

function buildUnreadableCacheScenario(): Scenario {
  const scenario = buildGroupScenario();
  const storage = new MemoryStorage(scenario.records);
  storage.values.set(`voteCaches/${FLATS.evaluation.id}`, '{"schemaVersion":1,"id":"fla');
  return { ...scenario, services: { ...scenario.services, storage } };
}

function buildUnratedScenario(): Scenario {
  const participants = FLATS.evaluation.participants.map((participant) => ({ ...participant, ratings: {} }));
  return buildGroupScenario({
    sample: { ...FLATS, evaluation: { ...FLATS.evaluation, participants } },
    votes: generateVotes(FLATS, NICKNAMES),
  });
}

function buildLargestScenario(): Scenario {
  const sample = generateEvaluation({ participantCount: MAX_SHARED_PARTICIPANT_COUNT, categoryCount: 12 });
  return buildGroupScenario({ sample, votes: generateVotes(sample, generateNicknames(MAX_VOTE_COUNT)) });
}

export const sharingScenarios: ScenarioMap = {
  'evaluations-shared': () => ({
    records: {
      ...buildRecords(FLATS, WINES, LONGEST_TEXT, FILMS, OFFERS),
      shares: [
        buildShareOf(FLATS),
        buildShareOf(WINES, { open: false }),
        buildShareOf(LONGEST_TEXT),
        buildShareOf(FILMS, { isGone: true }),
      ],
    },
  }),
  'share-offline': () => ({
    ...buildDetailScenario(FLATS),
    services: { connectivity: new FakeConnectivity({ isOnline: false }) },
  }),
  'share-unavailable': () => ({ ...buildDetailScenario(FLATS), services: { voting: null } }),
  group: buildGroupScenario,
  'group-waiting': () => buildGroupScenario({ votes: [] }),
  'group-closed': () => buildGroupScenario({ share: buildShareOf(FLATS, { open: false }) }),
  'group-closed-empty': () => buildGroupScenario({ share: buildShareOf(FLATS, { open: false }), votes: [] }),
  'group-all-skipped': () => buildGroupScenario({ votes: [buildVote('Night owl', [])] }),
  'group-outdated': () =>
    buildGroupScenario({
      share: buildShareOf({ ...FLATS, evaluation: { ...FLATS.evaluation, title: 'Flats' } }),
    }),
  'group-offline': () => buildGroupScenario({ isOnline: false }),
  'group-unreachable': () => buildGroupScenario({ failureReason: 'unreachable' }),
  'group-gone': () => buildGroupScenario({ failureReason: 'share-not-found' }),
  'group-kept': buildKeptVotesScenario,
  'group-unreadable': buildUnreadableCacheScenario,
  'group-unrated': buildUnratedScenario,
  'group-longest': () =>
    buildGroupScenario({ sample: LONGEST_TEXT, votes: generateVotes(LONGEST_TEXT, LONGEST_NICKNAMES) }),
  'group-largest': buildLargestScenario,
};
