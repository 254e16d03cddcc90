import { PROPERTY_OPTIONS } from '@rankshape/dev/testing/arbitraries';
import {
  buildCategories,
  buildParticipant,
  buildParticipants,
  buildRatings,
} from '@rankshape/dev/testing/factories';
import fc from 'fast-check';
import { findLeader, findRank, rankByCategory, rankParticipants } from './ranking';

const categories = buildCategories([1, 1, 2]);

// Few distinct names and values make ties frequent.
const participantsArbitrary = fc
  .array(
    fc.tuple(
      fc.constantFrom('a', 'A', 'b 2', 'b 10'),
      fc.array(fc.constantFrom(null, 0, 5, 10), { maxLength: 3 }),
    ),
  )
  .map((rows) =>
    rows.map(([name, values], index) =>
      buildParticipant({ id: `p${index}`, name, ratings: buildRatings(values) }),
    ),
  );

function getRankedNames(valuesByName) {
  return rankParticipants(categories, buildParticipants(valuesByName)).map(
    ({ participant }) => participant.name,
  );
}

test('orders by descending score', () => {
  expect(getRankedNames({ Low: [1], High: [9], Middle: [5] })).toEqual(['High', 'Middle', 'Low']);
});

test('breaks a tie by the higher rated-category count', () => {
  expect(getRankedNames({ Alpha: [8], Zulu: [8, 8] })).toEqual(['Zulu', 'Alpha']);
});

test('breaks a remaining tie by name, numerically and ignoring case', () => {
  expect(getRankedNames({ 'Team 10': [8], 'team 2': [8] })).toEqual(['team 2', 'Team 10']);
});

test('lists an unrated participant after a score of 0', () => {
  expect(getRankedNames({ Alpha: [], Zulu: [0] })).toEqual(['Zulu', 'Alpha']);
});

test('marks equal scores as tied, but not missing scores', () => {
  const entries = rankParticipants(categories, buildParticipants({ A: [9], B: [8], C: [8], D: [], E: [] }));

  expect(entries.map(({ isTied }) => isTied)).toEqual([false, true, true, false, false]);
});

test('returns the same order for any input order', () => {
  const permutationArbitrary = participantsArbitrary.chain((participants) =>
    fc.tuple(
      fc.constant(participants),
      fc.shuffledSubarray(participants, { minLength: participants.length }),
    ),
  );

  fc.assert(
    fc.property(permutationArbitrary, ([participants, shuffledParticipants]) => {
      expect(rankParticipants(categories, shuffledParticipants)).toEqual(
        rankParticipants(categories, participants),
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('findLeader returns the entry with rank 1', () => {
  fc.assert(
    fc.property(participantsArbitrary, (participants) => {
      const expectedEntry = rankParticipants(categories, participants).find(({ rank }) => rank === 1);

      expect(findLeader(categories, participants)).toEqual(expectedEntry);
    }),
    PROPERTY_OPTIONS,
  );
});

test('findRank agrees with the full ranking', () => {
  fc.assert(
    fc.property(participantsArbitrary, (participants) => {
      const entries = rankParticipants(categories, participants);

      const ranks = entries.map((entry) =>
        findRank(
          entries.filter((other) => other !== entry),
          entry,
        ),
      );

      expect(ranks).toEqual(entries.map((_, index) => index + 1));
    }),
    PROPERTY_OPTIONS,
  );
});

test('rankByCategory orders by the rating, then overall, with unrated last', () => {
  const entries = rankParticipants(
    categories,
    buildParticipants({ A: [null, 10], B: [5, 1], C: [5, 9], D: [6, 0] }),
  );

  const names = rankByCategory(entries, 'c1').map(({ overallEntry }) => overallEntry.participant.name);

  expect(names).toEqual(['D', 'C', 'B', 'A']);
});
