import type { ReactElement } from 'react';
import { useGroupSummary } from '../../../sharing/useGroupSummary';
import type { VoteSync } from '../../../sharing/useVoteSync';
import type { EvaluationWithRubric } from '../../../store/selectors';
import { GroupEmptyState } from './GroupEmptyState';
import { GroupHeader } from './GroupHeader';
import { GroupRanking } from './GroupRanking';
import { GroupTiers } from './GroupTiers';
import { GroupViewChips, type GroupViewChipsProps } from './GroupViewChips';

interface GroupSegmentProps extends EvaluationWithRubric, GroupViewChipsProps {
  sync: VoteSync;
  onOpenShareSheet: () => void;
}

export function GroupSegment({
  evaluation,
  rubric,
  sync,
  view,
  onSelectView,
  onOpenShareSheet,
}: GroupSegmentProps): ReactElement {
  const results = useGroupSummary(evaluation.id)?.results ?? [];
  const header = <GroupHeader evaluationId={evaluation.id} sync={sync} />;
  if (results.every((result) => result.score === null)) {
    return (
      <GroupEmptyState evaluationId={evaluation.id} header={header} onOpenShareSheet={onOpenShareSheet} />
    );
  }
  const GroupList = view === 'ranking' ? GroupRanking : GroupTiers;
  return (
    <GroupList
      results={results}
      categories={rubric.categories}
      header={
        <>
          {header}
          <GroupViewChips view={view} onSelectView={onSelectView} />
        </>
      }
    />
  );
}
