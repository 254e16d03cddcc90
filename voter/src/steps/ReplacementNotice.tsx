import type { VNode } from 'preact';
import { hasUnsentChanges } from '../ballot/draft';
import { Notice } from '../components/Notice';
import { messages } from '../translations/messages';
import type { StepProps } from './stepProps';

/** Names the vote from this browser that a submission replaces, if there is one. */
export function ReplacementNotice({ payload, draft, record }: Omit<StepProps, 'onOpenStep'>): VNode | null {
  const { confirmedVote, unconfirmedNickname } = record;
  const { existingVote, unconfirmedVote, unsentChanges } = messages.notices;
  if (unconfirmedNickname !== null) {
    return <Notice severity="warning" message={unconfirmedVote} name={unconfirmedNickname} />;
  }
  if (confirmedVote === null) return null;
  const message = hasUnsentChanges(payload, draft, confirmedVote) ? unsentChanges : existingVote;
  return <Notice severity="info" message={message} name={confirmedVote.nickname} />;
}
