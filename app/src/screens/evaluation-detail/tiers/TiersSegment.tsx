import { rankParticipants } from '@rankshape/core';
import { useMemo, type ReactElement } from 'react';
import { useParticipantNavigation } from '../../../navigation/useParticipantNavigation';
import type { EvaluationWithRubric } from '../../../store/selectors';
import { NoParticipantsState } from '../NoParticipantsState';
import { TierList } from './TierList';

export function TiersSegment({ evaluation, rubric }: EvaluationWithRubric): ReactElement {
  const { participants } = evaluation;
  const { categories } = rubric;
  const { openParticipant } = useParticipantNavigation(evaluation.id);
  const entries = useMemo(() => rankParticipants(categories, participants), [categories, participants]);
  if (entries.length === 0)
    return <NoParticipantsState evaluationId={evaluation.id} textScope="leaderboard" />;
  return <TierList entries={entries} categories={categories} variant="primary" onPress={openParticipant} />;
}
