import { updateCategory, type Category, type RubricDraft } from '@rankshape/core';
import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useLeaveGuard, type LeaveGuard } from '../../navigation/useLeaveGuard';
import { getDraftErrors, getFieldIds } from './draftErrors';
import { useFieldFocus, type FieldFocus } from './useFieldFocus';

export interface RubricFormState extends FieldFocus {
  draft: RubricDraft;
  hasChanges: boolean;
  leaveGuard: LeaveGuard;
  /** The visible error messages, keyed by field id. */
  errors: Map<string, string>;
  /** Whether a name is overlong or repeated. A blank field is left to `validateDraft`, which leads to it. */
  hasInvalidText: boolean;
  setName: (name: string) => void;
  setCategoryName: (categoryId: string, name: string) => void;
  updateCategories: (getCategories: (categories: Category[]) => Category[]) => void;
  /** Returns whether the draft is valid. Otherwise shows every error and focuses the first invalid field. */
  validateDraft: () => boolean;
}

export function useRubricForm(initialDraft: RubricDraft): RubricFormState {
  const [draft, setDraft] = useState(initialDraft);
  const [submittedFieldIds, setSubmittedFieldIds] = useState<string[]>([]);
  const [lastEditedFieldId, setLastEditedFieldId] = useState<string>();
  const fieldIds = getFieldIds(draft);
  const fieldFocus = useFieldFocus(fieldIds);
  const hasChanges = !isEqual(draft, initialDraft);
  const leaveGuard = useLeaveGuard(hasChanges);

  function updateCategories(getCategories: (categories: Category[]) => Category[]): void {
    setDraft((current) => ({ ...current, categories: getCategories(current.categories) }));
  }

  function setCategoryName(categoryId: string, name: string): void {
    setLastEditedFieldId(categoryId);
    updateCategories((categories) => updateCategory(categories, categoryId, { name }));
  }

  function validateDraft(): boolean {
    setSubmittedFieldIds(fieldIds);
    const [invalidFieldId] = getDraftErrors(draft, { submittedFieldIds: fieldIds, lastEditedFieldId }).keys();
    if (invalidFieldId !== undefined) fieldFocus.focusField(invalidFieldId);
    return invalidFieldId === undefined;
  }

  return {
    ...fieldFocus,
    draft,
    hasChanges,
    leaveGuard,
    errors: getDraftErrors(draft, { submittedFieldIds, lastEditedFieldId }),
    hasInvalidText: getDraftErrors(draft, { submittedFieldIds: [] }).size > 0,
    setName: (name) => setDraft((current) => ({ ...current, name })),
    setCategoryName,
    updateCategories,
    validateDraft,
  };
}
