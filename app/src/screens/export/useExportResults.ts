import { useMemo } from 'react';
import {
  buildGroupResults,
  buildOwnerResults,
  type ExportResults,
  type ResultSource,
} from '../../export/exportResults';
import { useGroupResults } from '../../sharing/useGroupResults';
import { useEvaluation } from '../../store/hooks';

/** Returns the owner's results whatever `source` is, unless the phone holds a vote cache. */
export function useExportResults(
  evaluationId: string,
  source: ResultSource,
): { results: ExportResults; hasGroupResults: boolean } {
  const evaluationWithRubric = useEvaluation(evaluationId);
  const group = useGroupResults(evaluationId);
  const results = useMemo(
    () =>
      source === 'group' && group
        ? buildGroupResults(evaluationWithRubric, group)
        : buildOwnerResults(evaluationWithRubric),
    [evaluationWithRubric, group, source],
  );
  return { results, hasGroupResults: group !== null };
}
