import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { EditRubricForm } from './EditRubricForm';
import { NewRubricForm } from './NewRubricForm';

export function RubricEditorScreen({ route: { params } }: ScreenProps<'RubricEditor'>): ReactElement {
  return params.mode === 'edit' ? (
    <EditRubricForm rubricId={params.rubricId} evaluationId={params.evaluationId} />
  ) : (
    <NewRubricForm template={params.template} isForNewEvaluation={params.isForNewEvaluation} />
  );
}
