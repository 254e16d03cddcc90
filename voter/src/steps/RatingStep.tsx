import { getRating, MAX_RATING, type NamedParticipant, type SharedPayload } from '@rankshape/core';
import type { VNode } from 'preact';
import {
  getEffectiveRatings,
  getUnansweredCategories,
  isSkipped,
  setRating,
  setSkipped,
  type Answers,
} from '../ballot/draft';
import { getRatingStep, type Step } from '../ballot/steps';
import { StepLayout } from '../components/StepLayout';
import { useRadarLayout } from '../components/useRadarLayout';
import { formatMessage, messages } from '../translations/messages';
import { CategoryRow } from './CategoryRow';
import { RatingHeader } from './RatingHeader';

interface RatingStepProps {
  payload: SharedPayload;
  participant: NamedParticipant;
  answers: Answers;
  onChange: (answers: Answers) => void;
  onOpenStep: (step: Step) => void;
  onReturnToStep: (step: Step) => void;
}

function describeProgress(unansweredCount: number): string {
  const { scale, remaining, complete } = messages.rating;
  const progress = unansweredCount > 0 ? formatMessage(remaining, { count: unansweredCount }) : complete;
  return `${formatMessage(scale, { max: MAX_RATING })} · ${progress}`;
}

export function RatingStep({
  payload,
  participant,
  answers,
  onChange,
  onOpenStep,
  onReturnToStep,
}: RatingStepProps): VNode {
  const { categories, participants } = payload;
  const { layout, isWide } = useRadarLayout(categories);
  const radarLayout = isWide ? layout : undefined;
  const ratings = getEffectiveRatings(categories, answers);
  const isParticipantSkipped = categories.every((category) => isSkipped(answers, category));

  const participantIndex = participants.indexOf(participant);
  const previousParticipant = participants[participantIndex - 1];
  const nextParticipant = participants[participantIndex + 1];
  const previousStep = previousParticipant ? getRatingStep(previousParticipant) : 'start';
  const nextStep = nextParticipant ? getRatingStep(nextParticipant) : 'review';

  function toggleParticipantSkip(): void {
    onChange(setSkipped(answers, categories, !isParticipantSkipped));
    if (!isParticipantSkipped) onOpenStep(nextStep);
  }

  const header = (
    <RatingHeader
      payload={payload}
      name={participant.name}
      position={participantIndex + 1}
      ratings={ratings}
      radarLayout={radarLayout}
    />
  );

  const footer = (
    <div className="button-row">
      <button className="button" onClick={() => onReturnToStep(previousStep)}>
        {messages.actions.back}
      </button>
      {nextParticipant && (
        <button className="button" onClick={() => onReturnToStep('review')}>
          {messages.actions.review}
        </button>
      )}
      <button className="button button-primary" onClick={() => onOpenStep(nextStep)}>
        {nextParticipant ? messages.actions.next : messages.actions.review}
      </button>
    </div>
  );

  return (
    <StepLayout name="rating" header={header} footer={footer}>
      <div className="action-line">
        <p className="caption">{describeProgress(getUnansweredCategories(categories, answers).length)}</p>
        <button className="text-button link-text" onClick={toggleParticipantSkip}>
          {isParticipantSkipped ? messages.rating.undoSkip : messages.rating.skipParticipant}
        </button>
      </div>
      <ul className="card divided-list">
        {categories.map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            axisNumber={radarLayout?.isNumbered ? index + 1 : undefined}
            rating={getRating(ratings, category.id)}
            isSkipped={isSkipped(answers, category)}
            onRate={(rating) => onChange(setRating(answers, category, rating))}
            onRevert={() => onChange(answers)}
            onSkipChange={(shouldSkip) => onChange(setSkipped(answers, [category], shouldSkip))}
          />
        ))}
      </ul>
    </StepLayout>
  );
}
