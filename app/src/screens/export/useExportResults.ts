import { useMemo } from 'react';
import {
  buildGroupExportResults,
  buildOwnerExportResults,
  type ExportResults,
  type ResultSource,
} from '../../export/exportResults';
import { useGroupSummary } from '../../sharing/useGroupSummary';
import { useEvaluation } from '../../store/hooks';

/** Returns the owner's results whatever `source` is, unless the phone holds a vote cache. */
export function useExportResults(
  evaluationId: string,
  source: ResultSource,
): { results: ExportResults; hasGroupResults: boolean } {
  const evaluationWithRubric = useEvaluation(evaluationId);
  const group = useGroupSummary(evaluationId);
  const results = useMemo(
    () =>
      source === 'group' && group
        ? buildGroupExportResults(evaluationWithRubric, group)
        : buildOwnerExportResults(evaluationWithRubric),
    [evaluationWithRubric, group, source],
  );
  return { results, hasGroupResults: group !== null };
}
