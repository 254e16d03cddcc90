import type { VNode } from 'preact';
import { hasUnsentChanges } from '../ballot/draft';
import { Notice } from '../components/Notice';
import { messages } from '../translations/messages';
import type { StepProps } from './stepProps';

/** Names the vote from this browser that a submission replaces, if there is one. */
export function ReplacementNotice({ payload, draft, record }: Omit<StepProps, 'onOpenStep'>): VNode {
  const { confirmedVote, unconfirmedNickname } = record;
  const { existingVote, unconfirmedVote, unsentChanges } = messages.notices;
  return (
    <>
      {unconfirmedNickname !== null && (
        <Notice severity="warning" message={unconfirmedVote} name={unconfirmedNickname} />
      )}
      {confirmedVote && confirmedVote.nickname !== unconfirmedNickname && (
        <Notice
          severity="info"
          message={hasUnsentChanges(payload, draft, confirmedVote) ? unsentChanges : existingVote}
          name={confirmedVote.nickname}
        />
      )}
    </>
  );
}
