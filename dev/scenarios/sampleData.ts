import type { EvaluationWithRubric } from '@rankshape/app/src/store/selectors';
import { findStarter } from '@rankshape/core';
import type { InitialRecords } from '../fakes/memoryStorage';
import { buildEvaluation, buildParticipants, buildRubric } from '../testing/factories';

/** Categories have the ids `c1`, `c2`, …, and participants `p1`, `p2`, …. */
function buildSample(
  id: string,
  title: string,
  starterKey: string,
  valuesByName: Record<string, (number | null)[]>,
): EvaluationWithRubric {
  const starter = findStarter(starterKey);
  if (!starter) throw new RangeError(`starterKey must identify a starter, received ${starterKey}`);
  const categories = starter.categories.map((category, index) => ({ id: `c${index + 1}`, ...category }));
  const rubric = buildRubric({ id: `${id}-rubric`, name: starter.name, starterKey, categories });
  return {
    rubric,
    evaluation: buildEvaluation({
      id,
      title,
      rubricId: rubric.id,
      participants: buildParticipants(valuesByName),
    }),
  };
}

export const FLATS = buildSample('flats', 'Our next flat', 'next-home', {
  'Canal Street loft': [8, 10, 9.5, 10, 8, 9],
  'Maple Court': [9.5, 6, 8, 7, 9.5, null],
  'Harbour View': [3.5, 9.5, 6, 9, 5, 10],
  'Old Bakery': [8.5, 8, 9, 6, 8, 8.5],
  'Station Road': [8, 7.5, 4, 5.5, 3, 3.5],
  'Garden flat': [7, 6.5, 7.5, 6, 8.5, 3.5],
  'Elm Terrace': [],
});

export const WINES = buildSample('wines', 'Friday tasting', 'wine-night', {
  'Rioja Reserva': [9, 8.5, 7, 9, 6.5],
  'Loire Sauvignon': [7.5, 8, 9, 6.5, 8],
  'Douro Tinto': [8, 7, 7, 7.5, 9.5],
  'Etna Rosso': [7, 7.5, 8, 7, 5],
  'Mosel Riesling': [6.5, 6, 8.5, 6, 7],
  'House rosé': [4, 5, 4.5, 3.5, 7],
});

export const FILMS = buildSample('films', 'Films of the year', 'films', {
  'The Long Harbour': [9.5, 9, 9.5, 10, 9, 8.5],
  'Paper Moons': [8, 8, 8, 8, 8, 8],
  Northbound: [8, 8, 8, 8],
  'Second Sunrise': [5, 4, 7, 9, 8, 3],
});

export const OFFERS = buildSample('offers', 'Three offers', 'job-offers', {
  'Design studio': [9, 6, 8.5, 8, 7, 6],
  'City bank': [5.5, 9.5, 6, 5, 6.5, 9.5],
  'Seed startup': [8.5, 5, 8, 4, 9.5, 3],
});

const LONG_CATEGORY_NAMES = [
  'Originality of the central aim',
  'Quality of the working product',
  'Usefulness to the neighborhood',
  'Clarity of the live demo pitch',
  'Accessibility for every person',
  'Sustainability over five years',
  'Donaudampfschifffahrtskapitäne',
  'Teamwork and shared leadership',
  'Care for privacy and the users',
  'Readiness for the first launch',
  'Value for the requested budget',
  'Answers to the jury’s question',
];

/** Every text at its length limit, with 12 categories and names in several scripts. */
export const LONGEST_TEXT: EvaluationWithRubric = {
  rubric: buildRubric({
    id: 'longest-rubric',
    name: 'The complete judging criteria for regional innovation awards',
    categories: LONG_CATEGORY_NAMES.map((name, index) => ({
      id: `c${index + 1}`,
      name,
      weight: (index % 5) + 1,
    })),
  }),
  evaluation: buildEvaluation({
    id: 'longest',
    rubricId: 'longest-rubric',
    title: 'The twenty-seventh regional innovation awards for community software and gadgets',
    note: 'Judges see each demo twice, and the second viewing counts. '.repeat(9).slice(0, 500),
    participants: buildParticipants({
      'The Greater Riverside Community Composting and Mapping Group': [
        10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10, 10,
      ],
      '🚀 Rocket crew 👩‍🚀🌙': [9, 8, 7.5, 9, 8, 8.5, 6, 9, 10, 8, 7, 9],
      東京ロボット研究会と未来の仲間たち: [6, 7, 8, 5, 9, 7, 6.5, null, null, 8, 7, 6],
      'فريق الابتكار الشرقي': [5, 6, 4, 7, 5.5, 6, 5, 8, 3, 6, 7, 5],
      ['W'.repeat(60)]: [0, 2, 4, 1, 3, 5, 2, 0, 4, 1, 3, 2],
      'A team that signed up at the very last minute and never came': [],
    }),
  }),
};

export function buildRecords(...samples: EvaluationWithRubric[]): InitialRecords {
  return {
    rubrics: samples.map(({ rubric }) => rubric),
    evaluations: samples.map(({ evaluation }) => evaluation),
  };
}
