import type { SharedPayload } from '@rankshape/core';
import type { VNode } from 'preact';
import { buildVote, EMPTY_DRAFT, getAnswers, setAnswers } from './ballot/draft';
import { getRatingStep } from './ballot/steps';
import { useStepHistory } from './ballot/useStepHistory';
import { useSubmission } from './ballot/useSubmission';
import { StatusPage } from './StatusPage';
import { RatingStep } from './steps/RatingStep';
import { ReceiptStep } from './steps/ReceiptStep';
import { ReviewStep } from './steps/ReviewStep';
import { StartStep } from './steps/StartStep';
import { isDraft } from './storage/storedValueGuards';
import { useStoredValue } from './storage/useStoredValue';

interface BallotProps {
  linkId: string;
  payload: SharedPayload;
  /** Whether the share had reached the vote limit when the page loaded. */
  isFull: boolean;
}

/** Owns the state of an open share and renders its current step. */
export function Ballot({ linkId, payload, isFull }: BallotProps): VNode {
  const [draft, saveDraft, isDraftSaved] = useStoredValue(`rankshape:draft:${linkId}`, isDraft, EMPTY_DRAFT);
  const { record, isRecordSaved, status, sendVote } = useSubmission(linkId);
  const hasVoted = record.confirmedVote !== null;
  const { participants } = payload;
  const { step, openStep, returnToStep } = useStepHistory({
    participants,
    nickname: draft.nickname,
    hasVoted,
  });

  async function submitDraft(): Promise<void> {
    const result = await sendVote(buildVote(payload, draft));
    if (result === 'accepted') openStep('receipt');
  }

  if (status === 'closed' || status === 'full') return <StatusPage status={status} />;
  if (isFull && !hasVoted && record.unconfirmedNickname === null) return <StatusPage status="full" />;

  const participant = participants.find((candidate) => getRatingStep(candidate) === step);
  if (participant) {
    return (
      <RatingStep
        key={participant.id}
        payload={payload}
        participant={participant}
        answers={getAnswers(draft, participant.id)}
        onChange={(answers) => saveDraft(setAnswers(draft, participant.id, answers))}
        onOpenStep={openStep}
        onReturnToStep={returnToStep}
      />
    );
  }

  const stepProps = { payload, draft, record, onOpenStep: openStep };
  if (step === 'start') return <StartStep {...stepProps} onChange={saveDraft} />;
  if (step === 'receipt' && record.confirmedVote) {
    return <ReceiptStep {...stepProps} vote={record.confirmedVote} isVoteSaved={isRecordSaved} />;
  }
  return (
    <ReviewStep
      {...stepProps}
      isDraftSaved={isDraftSaved}
      status={status}
      onChange={saveDraft}
      onSubmit={submitDraft}
    />
  );
}
