import { countRatedCategories } from '@rankshape/core';
import type { VNode } from 'preact';
import {
  buildVote,
  countUnanswered,
  getAnswers,
  getUnansweredCategories,
  skipUnanswered,
  type Draft,
} from '../ballot/draft';
import { getRatingStep } from '../ballot/steps';
import type { SubmitStatus } from '../ballot/useSubmission';
import { LeaderChart } from '../components/LeaderChart';
import { NamedMessage } from '../components/NamedMessage';
import { Notice } from '../components/Notice';
import { PageHeading } from '../components/PageHeading';
import { RankingList } from '../components/RankingList';
import { StepLayout } from '../components/StepLayout';
import { messages } from '../translations/messages';
import { ReplacementNotice } from './ReplacementNotice';
import type { StepProps } from './stepProps';
import { SubmitBar } from './SubmitBar';

interface ReviewStepProps extends StepProps {
  isDraftSaved: boolean;
  status: Exclude<SubmitStatus, 'closed' | 'full'>;
  onChange: (draft: Draft) => void;
  onSubmit: () => void;
}

export function ReviewStep({
  payload,
  draft,
  record,
  isDraftSaved,
  status,
  onChange,
  onOpenStep,
  onSubmit,
}: ReviewStepProps): VNode {
  const { categories } = payload;
  const { nickname, values } = buildVote(payload, draft);
  const unansweredCount = countUnanswered(payload, draft);
  const hasRating = Object.values(values).some((ratings) => countRatedCategories(categories, ratings) > 0);
  const isSubmitting = status === 'submitting';
  const error = isSubmitting || status === 'idle' || status === 'accepted' ? null : status;
  // The submit bar reports a pending or failed request, so the notice does not repeat it.
  const noticeRecord = isSubmitting || error ? { ...record, unconfirmedNickname: null } : record;

  const header = (
    <>
      <p className="section-label">
        <bdi>{payload.title}</bdi>
      </p>
      <PageHeading text={messages.review.title} />
      <div className="action-line">
        <p className="subtitle">
          <NamedMessage template={messages.review.votingAs} name={nickname} />
        </p>
        <button
          className="text-button link-text"
          aria-label={messages.review.editNickname}
          onClick={() => onOpenStep('start')}
        >
          {messages.review.edit}
        </button>
      </div>
      <LeaderChart payload={payload} values={values} />
    </>
  );

  const footer = (
    <SubmitBar
      unansweredCount={unansweredCount}
      isSubmitting={isSubmitting}
      error={error}
      onSkipUnanswered={() => onChange(skipUnanswered(payload, draft))}
      onSubmit={onSubmit}
    />
  );

  return (
    <StepLayout name="review" header={header} footer={footer}>
      <ReplacementNotice payload={payload} draft={draft} record={noticeRecord} />
      {!isDraftSaved && <Notice severity="warning" message={messages.notices.draftNotSaved} />}
      {unansweredCount === 0 && !hasRating && (
        <Notice severity="info" message={messages.notices.allSkipped} />
      )}
      <RankingList
        payload={payload}
        values={values}
        getUnansweredCount={({ id }) => getUnansweredCategories(categories, getAnswers(draft, id)).length}
        onSelect={(participant) => onOpenStep(getRatingStep(participant))}
      />
      {isDraftSaved && <p className="caption footnote">{messages.review.draftSaved}</p>}
    </StepLayout>
  );
}
