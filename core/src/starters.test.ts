import { rubricDraftSchema } from './rubricEditing';
import { STARTERS } from './starters';
import { getNameKey } from './text';

test.each(STARTERS)('$starterKey is a valid rubric with normalized text', ({ name, categories }) => {
  const draft = { name, categories: categories.map((category, index) => ({ id: `c${index}`, ...category })) };

  expect(rubricDraftSchema.parse(draft)).toEqual(draft);
});

test.each(['starterKey', 'name'])('every starter has a unique %s', (field) => {
  const keys = STARTERS.map((starter) => getNameKey(starter[field]));

  expect([...new Set(keys)]).toEqual(keys);
});
