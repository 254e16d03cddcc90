import type { Participant } from '@rankshape/core';
import Slider from '@react-native-community/slider';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildEvaluation, buildParticipant, buildRubric } from './factories';
import { advanceTime, renderApp } from './renderApp';

interface EditorOptions {
  participants?: Participant[];
  /** An id that is not in `participants` opens a new participant. */
  participantId?: string;
}

export function renderEditor({
  participants = [buildParticipant()],
  participantId = 'p1',
}: EditorOptions = {}): ReturnType<typeof renderApp> {
  return renderApp({
    records: { rubrics: [buildRubric()], evaluations: [buildEvaluation({ participants })] },
    routes: [
      { name: 'EvaluationDetail', params: { evaluationId: 'e1' } },
      { name: 'ParticipantEditor', params: { evaluationId: 'e1', participantId } },
    ],
  });
}

function fireSliderEvent(categoryName: string, eventName: string, value: number): void {
  fireEvent(screen.getByRole('adjustable', { name: categoryName }).findByType(Slider), eventName, value);
}

/** Drags the slider of `categoryName` to `value`, without releasing it. */
export function dragSlider(categoryName: string, value: number): void {
  fireSliderEvent(categoryName, 'slidingStart', value);
  fireSliderEvent(categoryName, 'valueChange', value);
}

export async function rateCategory(categoryName: string, value: number): Promise<void> {
  dragSlider(categoryName, value);
  fireSliderEvent(categoryName, 'slidingComplete', value);
  await advanceTime(0);
}
