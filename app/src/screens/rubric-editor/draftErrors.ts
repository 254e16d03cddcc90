import { findDuplicateCategories, normalizeText, TEXT_LIMITS, type RubricDraft } from '@rankshape/core';
import { getTextErrorMessage } from '../../components/getTextErrorMessage';
import { getText } from '../../translations/getText';

/** The field id of the rubric's name. A category's field has the id of its category. */
export const NAME_FIELD_ID = 'rubric.name';

interface ErrorOptions {
  /** A blank field is an error only if it existed at the last attempt to save. */
  submittedFieldIds: string[];
  /** Of two categories with the same name, this one gets the error, so that it appears where the user types. */
  lastEditedFieldId?: string;
}

/** Returns the ids of the text fields, from top to bottom. */
export function getFieldIds(draft: RubricDraft): string[] {
  return [NAME_FIELD_ID, ...draft.categories.map(({ id }) => id)];
}

/** Returns the message of each invalid field, keyed by field id, from top to bottom. */
export function getDraftErrors(
  { name, categories }: RubricDraft,
  { submittedFieldIds, lastEditedFieldId }: ErrorOptions,
): Map<string, string> {
  const errors = new Map<string, string>();
  const blankNameMessage = submittedFieldIds.includes(NAME_FIELD_ID)
    ? getText('rubricEditor.nameBlank')
    : null;
  const nameMessage = getTextErrorMessage(name, TEXT_LIMITS.rubricName, blankNameMessage);
  if (nameMessage) errors.set(NAME_FIELD_ID, nameMessage);

  const duplicates = findDuplicateCategories([
    ...categories.filter(({ id }) => id !== lastEditedFieldId),
    ...categories.filter(({ id }) => id === lastEditedFieldId),
  ]);
  for (const category of categories) {
    const original = duplicates.get(category.id);
    const blankMessage = submittedFieldIds.includes(category.id)
      ? getText('rubricEditor.categoryBlank')
      : null;
    const message = original
      ? getText('rubricEditor.categoryDuplicate', { name: normalizeText(original.name) })
      : getTextErrorMessage(category.name, TEXT_LIMITS.categoryName, blankMessage);
    if (message) errors.set(category.id, message);
  }
  return errors;
}
