import type { DetailSegment } from '@rankshape/app/src/navigation/routes';
import type { Participant } from '@rankshape/core';
import { screen } from '@testing-library/react-native';
import { buildEvaluation, buildRubric } from './factories';
import { renderApp } from './renderApp';

/** Opens evaluation `e1`, which uses the default rubric. */
export function renderDetail(
  participants: Participant[],
  segment?: DetailSegment,
): ReturnType<typeof renderApp> {
  return renderApp({
    records: { rubrics: [buildRubric()], evaluations: [buildEvaluation({ participants })] },
    routes: [{ name: 'EvaluationDetail', params: { evaluationId: 'e1', segment } }],
  });
}

/** Returns the accessibility labels that match `pattern`. Recycled rows have no tree order, so they are sorted. */
export function getSortedLabels(pattern: RegExp): string[] {
  return screen
    .queryAllByLabelText(pattern)
    .map((element) => String(element.props.accessibilityLabel))
    .sort();
}
