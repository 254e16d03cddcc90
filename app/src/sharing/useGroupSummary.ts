import { useMemo } from 'react';
import { useEvaluation } from '../store/hooks';
import { computeGroupSummary, type GroupSummary } from './groupSummary';
import { useVoteCache } from './useVoteCache';

/** Ranks the current participants by the cached votes. Null without a cache, and while it loads. */
export function useGroupSummary(evaluationId: string): GroupSummary | null {
  const { evaluation, rubric } = useEvaluation(evaluationId);
  const { cache } = useVoteCache(evaluationId);
  return useMemo(
    () => (cache ? computeGroupSummary(rubric.categories, evaluation.participants, cache) : null),
    [rubric.categories, evaluation.participants, cache],
  );
}
