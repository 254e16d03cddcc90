import {
  countRatings,
  getRemovedCategories,
  type Category,
  type Evaluation,
  type Rubric,
  type RubricDraft,
} from '@rankshape/core';
import { useState } from 'react';
import { loadVoteCache } from '../sharing/loadVoteCache';
import { findActiveShare } from '../sharing/shareSelectors';
import { useAppStore, useRuntime } from '../store/hooks';
import { saveAsNewRubric, updateRubric } from '../store/rubricActions';
import type { Runtime } from '../store/runtime';
import { getEvaluationsUsingRubric } from '../store/selectors';
import { getText } from '../translations/getText';
import { useShowSnackbar } from './SnackbarHost';

type SaveMode = 'apply' | 'saveAsNew';

type SaveStep =
  | { name: 'chooseMode' }
  | {
      name: 'confirmDeletion';
      mode: SaveMode;
      ratingCount: number;
      isVotedOn: boolean;
      removedCategories: Category[];
    };

interface RubricSaveOptions {
  rubric: Rubric;
  draft: RubricDraft;
  /** The evaluation that the screen was opened from. "Save as new rubric" moves only this one. */
  evaluationId: string | undefined;
  onSaved: () => void;
}

export interface RubricSave {
  rubric: Rubric;
  /** The evaluations that use `rubric`. */
  evaluations: Evaluation[];
  isFromEvaluation: boolean;
  /** The question that awaits the user's answer. */
  step: SaveStep | null;
  /** Requires a valid draft. An unused rubric is saved without a confirmation dialog. */
  startSave: () => void;
  chooseMode: (mode: SaveMode) => void;
  commitSave: (mode: SaveMode) => void;
  cancelSave: () => void;
}

/** An active share counts, because it may have votes that are not downloaded yet. */
async function hasGroupVotes(runtime: Runtime, evaluations: Evaluation[]): Promise<boolean> {
  const caches = await Promise.all(evaluations.map(({ id }) => loadVoteCache(runtime, id)));
  return caches.some(Boolean) || evaluations.some(({ id }) => findActiveShare(runtime.store.getState(), id));
}

/** The steps of saving changes to a stored rubric. `RubricSaveDialog` renders them. */
export function useRubricSave({ rubric, draft, evaluationId, onSaved }: RubricSaveOptions): RubricSave {
  const runtime = useRuntime();
  const showSnackbar = useShowSnackbar();
  const evaluations = useAppStore((state) => getEvaluationsUsingRubric(state, rubric.id));
  const [step, setStep] = useState<SaveStep | null>(null);

  function commitSave(mode: SaveMode): void {
    const { name } =
      mode === 'apply'
        ? updateRubric(runtime, rubric.id, draft)
        : saveAsNewRubric(runtime, rubric.id, draft, evaluationId);
    setStep(null);
    showSnackbar({
      message: getText(mode === 'apply' ? 'rubricSave.saved' : 'rubricSave.savedAsNew', { name }),
    });
    onSaved();
  }

  async function chooseMode(mode: SaveMode): Promise<void> {
    const affectedEvaluations =
      mode === 'apply' ? evaluations : evaluations.filter(({ id }) => id === evaluationId);
    const removedCategories = getRemovedCategories(rubric.categories, draft.categories);
    const ratingCount = countRatings(affectedEvaluations, removedCategories);
    const isVotedOn = removedCategories.length > 0 && (await hasGroupVotes(runtime, affectedEvaluations));
    if (ratingCount > 0 || isVotedOn)
      setStep({ name: 'confirmDeletion', mode, ratingCount, isVotedOn, removedCategories });
    else commitSave(mode);
  }

  function startSave(): void {
    if (evaluations.length > 0) setStep({ name: 'chooseMode' });
    else commitSave('apply');
  }

  return {
    rubric,
    evaluations,
    isFromEvaluation: evaluationId !== undefined,
    step,
    startSave,
    chooseMode,
    commitSave,
    cancelSave: () => setStep(null),
  };
}
