import { getTextError, TEXT_LIMITS, type Category } from '@rankshape/core';
import type { VNode } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { findIncompleteParticipant, type Draft } from '../ballot/draft';
import { getRatingStep, type Step } from '../ballot/steps';
import { PageHeading } from '../components/PageHeading';
import { RadarChart } from '../components/RadarChart';
import { StepLayout } from '../components/StepLayout';
import { useRadarLayout } from '../components/useRadarLayout';
import { formatCount, formatMessage, messages } from '../translations/messages';
import { ReplacementNotice } from './ReplacementNotice';
import type { StepProps } from './stepProps';
import './StartStep.css';

/** The decorative shape on the category chart, with a value for each of the 12 possible axes. */
const ILLUSTRATION_VALUES = [8, 6, 9, 7, 5.5, 8.5, 6.5, 9, 7.5, 6, 8.5, 7];

function CategoryLegend({ categories }: { categories: Category[] }): VNode {
  return (
    <section className="card category-legend">
      <h2 className="section-label">{messages.start.categories}</h2>
      <ol>
        {categories.map(({ id, name }) => (
          <li key={id}>
            <bdi>{name}</bdi>
          </li>
        ))}
      </ol>
    </section>
  );
}

interface StartStepProps extends StepProps {
  onChange: (draft: Draft) => void;
}

export function StartStep({ payload, draft, record, onChange, onOpenStep }: StartStepProps): VNode {
  const { title, categories, participants } = payload;
  const { layout } = useRadarLayout(categories);
  const inputRef = useRef<HTMLInputElement>(null);
  const [hasAttemptedStart, setHasAttemptedStart] = useState(false);

  const nicknameError = getTextError(draft.nickname, TEXT_LIMITS.nickname);
  const visibleError = nicknameError === 'blank' && !hasAttemptedStart ? null : nicknameError;
  const hasAnswers = Object.keys(draft.answersByParticipantId).length > 0;
  const resumeLabel = record.confirmedVote ? messages.actions.changeVote : messages.start.resume;

  function openStepIfValid(step: Step): void {
    setHasAttemptedStart(true);
    if (nicknameError) inputRef.current?.focus();
    else onOpenStep(step);
  }

  function handleSubmit(event: Event): void {
    event.preventDefault();
    const participant = findIncompleteParticipant(payload, draft) ?? participants[0];
    if (participant) openStepIfValid(getRatingStep(participant));
  }

  const header = (
    <>
      <RadarChart
        layout={layout}
        values={ILLUSTRATION_VALUES.slice(0, categories.length)}
        description={`${messages.start.categories}: ${categories.map(({ name }) => name).join(', ')}`}
      />
      <p className="section-label">{messages.start.invitation}</p>
      <PageHeading text={title} />
      <p className="subtitle">
        {formatCount(messages.start.participantCount, participants.length)}
        {' · '}
        {formatCount(messages.start.categoryCount, categories.length)}
      </p>
    </>
  );

  return (
    <StepLayout name="start" header={header}>
      <ReplacementNotice payload={payload} draft={draft} record={record} />
      <form className="nickname-form" onSubmit={handleSubmit}>
        <label htmlFor="nickname">{messages.start.nickname}</label>
        <input
          ref={inputRef}
          id="nickname"
          type="text"
          dir="auto"
          autoComplete="nickname"
          enterKeyHint="go"
          value={draft.nickname}
          aria-required="true"
          aria-invalid={visibleError !== null}
          aria-describedby="nickname-error nickname-privacy"
          onInput={(event) => onChange({ ...draft, nickname: event.currentTarget.value })}
        />
        <p id="nickname-error" className="field-error" role="alert">
          {visibleError && formatMessage(messages.start.nicknameErrors[visibleError], TEXT_LIMITS.nickname)}
        </p>
        <p id="nickname-privacy" className="caption">
          {messages.start.privacy}
        </p>
        <div className="button-row">
          {hasAnswers && (
            <button type="button" className="button" onClick={() => openStepIfValid('review')}>
              {messages.actions.review}
            </button>
          )}
          <button className="button button-primary">{hasAnswers ? resumeLabel : messages.start.begin}</button>
        </div>
      </form>
      {layout.isNumbered && <CategoryLegend categories={categories} />}
    </StepLayout>
  );
}
