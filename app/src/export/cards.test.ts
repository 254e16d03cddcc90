import { STARTERS } from '@rankshape/core';
import { generateEvaluation } from '@rankshape/dev/scenarios/generatedData';
import { FILMS, FLATS, LONGEST_TEXT } from '@rankshape/dev/scenarios/sampleData';
import { buildEvaluation, buildParticipants, buildRubric } from '@rankshape/dev/testing/factories';
import { buildCards } from './cards';
import { buildOwnerExportResults } from './exportResults';
import { computeSectionHeight, TIER_SECTION } from './tierListLayout';

const generateResults = (participantCount) =>
  buildOwnerExportResults(generateEvaluation({ participantCount, categoryCount: 6 }));
const buildTopFive = (sample) => buildCards(buildOwnerExportResults(sample), 'topFive')[0];
const getChipNames = (card) =>
  card.body.sections
    .flatMap((section) => section.lines)
    .flatMap((line) => line.names.map((name) => name.text));

test.each(['topFive', 'tierList'])('builds no %s card without a rated participant', (kind) => {
  const evaluation = buildEvaluation({ participants: buildParticipants({ Alpha: [] }) });

  expect(buildCards(buildOwnerExportResults({ evaluation, rubric: buildRubric() }), kind)).toEqual([]);
});

describe('top five', () => {
  test('lists the five highest scores', () => {
    expect(buildTopFive(FLATS).body.rows.map((row) => row.text)).toEqual([
      'Canal Street loft',
      'Old Bakery',
      'Maple Court',
      'Harbour View',
      'Garden flat',
    ]);
  });

  test('marks ties and partial ratings', () => {
    expect(buildTopFive(FILMS).body.rows.map((row) => row.detail)).toEqual([
      '',
      'Tied',
      'Tied · 4 of 6 rated',
      '',
    ]);
  });

  test('has a legend when the axes are numbered', () => {
    const { radar, legend } = buildTopFive(LONGEST_TEXT).body;

    expect(radar.labels.at(-1).lines).toEqual(['12']);
    expect(legend.names.map((name) => name.text)).toEqual(
      LONGEST_TEXT.rubric.categories.map(({ name }) => name),
    );
  });

  test.each(STARTERS)('names the axes of the starter $name', (starter) => {
    const categories = starter.categories.map((category, index) => ({ id: `c${index + 1}`, ...category }));

    expect(buildTopFive({ ...FLATS, rubric: buildRubric({ categories }) }).body.legend).toBeNull();
  });
});

describe('tier list', () => {
  test('shows all five tiers of a short list on one card', () => {
    const cards = buildCards(buildOwnerExportResults(FLATS), 'tierList');

    expect(cards.map((card) => card.body.sections.map((section) => section.tier).join(''))).toEqual([
      'SABCD',
    ]);
  });

  test('counts the unrated participants in the footnote', () => {
    expect(buildCards(buildOwnerExportResults(FLATS), 'tierList')[0].footnote).toBe('1 not rated');
  });

  test.each([20, 150, 1000])('lists each of %i participants once, in rank order', (participantCount) => {
    const results = generateResults(participantCount);

    expect(buildCards(results, 'tierList').flatMap(getChipNames)).toEqual(
      results.entries.map((entry) => entry.participant.name),
    );
  });

  test('keeps every page within the height of the card body', () => {
    const overflows = buildCards(generateResults(1000), 'tierList').map(({ frame, body }) => {
      const height = body.sections
        .map(computeSectionHeight)
        .reduce((sum, next) => sum + TIER_SECTION.gap + next);
      return height - frame.bodyHeight;
    });

    expect(Math.max(...overflows)).toBeLessThanOrEqual(0);
  });

  test('builds no card that holds only empty tiers', () => {
    const results = generateResults(1000);
    const cards = Array.from({ length: 60 }, (_, index) => results.entries.slice(0, index + 1)).flatMap(
      (entries) => buildCards({ ...results, entries }, 'tierList'),
    );

    expect(cards.map(getChipNames)).not.toContainEqual([]);
  });

  test('gives every page its own file name', () => {
    const cards = buildCards(generateResults(150), 'tierList');

    expect(new Set(cards.map((card) => card.fileName)).size).toBe(cards.length);
  });
});
