import { toDeletingShare } from '@rankshape/app/src/sharing/deletionQueue';
import { toSharedPayload } from '@rankshape/app/src/sharing/sharedPayload';
import type { ShareRecord } from '@rankshape/app/src/storage/shareRecord';
import {
  getNameKey,
  getTextError,
  MAX_CATEGORY_COUNT,
  MIN_CATEGORY_COUNT,
  normalizeText,
  TEXT_LIMITS,
  type TextLimit,
} from '@rankshape/core';
import fc from 'fast-check';
import type { InitialRecords } from '../fakes/memoryStorage';
import { optionalRatingArbitrary, weightArbitrary } from './arbitraries';
import { buildEvaluation, buildRatings, buildRubric } from './factories';
import { buildActiveShare, buildVote, buildVoteCache } from './sharingFactories';

function createTextArbitrary(limit: TextLimit): fc.Arbitrary<string> {
  const characterArbitrary = fc.oneof(
    fc.constantFrom(...'aZ "\\\n\r\u2028\uFEFFé😀'),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  return fc
    .string({ unit: characterArbitrary, minLength: limit.min, maxLength: limit.max })
    .map(normalizeText)
    .filter((text) => getTextError(text, limit) === null);
}

const valuesArbitrary = fc.array(optionalRatingArbitrary, { maxLength: MAX_CATEGORY_COUNT });

const contentArbitrary = fc.record({
  rubricName: createTextArbitrary(TEXT_LIMITS.rubricName),
  categories: fc.uniqueArray(
    fc.record({ name: createTextArbitrary(TEXT_LIMITS.categoryName), weight: weightArbitrary }),
    {
      minLength: MIN_CATEGORY_COUNT,
      maxLength: MAX_CATEGORY_COUNT,
      selector: ({ name }) => getNameKey(name),
    },
  ),
  title: createTextArbitrary(TEXT_LIMITS.evaluationTitle),
  note: createTextArbitrary(TEXT_LIMITS.evaluationNote),
  participants: fc.array(
    fc.record({
      name: createTextArbitrary(TEXT_LIMITS.participantName),
      note: createTextArbitrary(TEXT_LIMITS.participantNote),
      values: valuesArbitrary,
    }),
    { minLength: 1, maxLength: 4 },
  ),
  shareStatus: fc.constantFrom('none', 'open', 'closed', 'detached', 'deleting'),
  votes: fc.array(
    fc.record({
      nickname: createTextArbitrary(TEXT_LIMITS.nickname),
      valueRows: fc.array(valuesArbitrary, { maxLength: 4 }),
      isExcluded: fc.boolean(),
    }),
    { maxLength: 3 },
  ),
});

type Content = typeof contentArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Library = Required<Omit<InitialRecords, 'preferences'>>;

/** Returns the records of one evaluation, with ids that end in `idSuffix`. */
function buildEvaluationRecords(content: Content, idSuffix: number): Library {
  const categories = content.categories.map((category, index) => ({ id: `c${index + 1}`, ...category }));
  const rubric = buildRubric({ id: `r${idSuffix}`, name: content.rubricName, categories });
  const evaluation = buildEvaluation({
    id: `e${idSuffix}`,
    rubricId: rubric.id,
    title: content.title,
    note: content.note,
    participants: content.participants.map(({ values, ...text }, index) => ({
      id: `p${index + 1}`,
      ...text,
      ratings: buildRatings(values.slice(0, categories.length)),
    })),
  });

  const sharedPayload = toSharedPayload({ evaluation, rubric });
  const share = buildActiveShare({ id: `s${idSuffix}`, evaluationId: evaluation.id, sharedPayload });
  const sharesByStatus: Record<Content['shareStatus'], ShareRecord[]> = {
    none: [],
    open: [share],
    closed: [{ ...share, open: false }],
    detached: [{ id: share.id, shareSecret: share.shareSecret, status: 'detached' }],
    deleting: [toDeletingShare(share)],
  };

  const votes = content.votes.map(({ nickname, valueRows }, index) =>
    buildVote(nickname, valueRows, { id: `v${index}` }),
  );
  const excludedVoteIds = votes.filter((_, index) => content.votes[index]?.isExcluded).map(({ id }) => id);
  return {
    rubrics: [rubric],
    evaluations: [evaluation],
    shares: sharesByStatus[content.shareStatus],
    voteCaches: votes.length > 0 ? [buildVoteCache({ excludedVoteIds }, { share, votes })] : [],
  };
}

/** The consistent records of up to four evaluations, in every share state. */
export const libraryArbitrary: fc.Arbitrary<Library> = fc
  .array(contentArbitrary, { maxLength: 4 })
  .map((contents) => {
    const parts = contents.map(buildEvaluationRecords);
    return {
      rubrics: parts.flatMap((part) => part.rubrics),
      evaluations: parts.flatMap((part) => part.evaluations),
      shares: parts.flatMap((part) => part.shares),
      voteCaches: parts.flatMap((part) => part.voteCaches),
    };
  });
