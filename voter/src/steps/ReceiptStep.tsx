import type { VNode } from 'preact';
import { hasUnsentChanges, type Vote } from '../ballot/draft';
import { Icon } from '../components/Icon';
import { LeaderChart } from '../components/LeaderChart';
import { NamedMessage } from '../components/NamedMessage';
import { PageHeading } from '../components/PageHeading';
import { RankingList } from '../components/RankingList';
import { StepLayout } from '../components/StepLayout';
import { messages } from '../translations/messages';
import { ReplacementNotice } from './ReplacementNotice';
import type { StepProps } from './stepProps';
import './ReceiptStep.css';

interface ReceiptStepProps extends StepProps {
  /** The vote that the service accepted. */
  vote: Vote;
  /** Whether browser storage holds the vote, so that a later visit can replace it. */
  isVoteSaved: boolean;
}

export function ReceiptStep({
  payload,
  draft,
  record,
  vote,
  isVoteSaved,
  onOpenStep,
}: ReceiptStepProps): VNode {
  const header = (
    <>
      <span className="icon-tile">
        <Icon name="check" />
      </span>
      <p className="section-label">
        <bdi>{payload.title}</bdi>
      </p>
      <PageHeading text={messages.receipt.title} />
      <p className="subtitle">
        <NamedMessage template={messages.receipt.thanks} name={vote.nickname} />
      </p>
      <LeaderChart payload={payload} values={vote.values} />
    </>
  );

  const footer = (
    <div className="button-row">
      <button className="button" onClick={() => onOpenStep('review')}>
        {messages.actions.changeVote}
      </button>
    </div>
  );

  return (
    <StepLayout name="receipt" header={header} footer={footer}>
      {hasUnsentChanges(payload, draft, vote) && (
        <ReplacementNotice payload={payload} draft={draft} record={record} />
      )}
      <h2 className="section-label">{messages.ranking.title}</h2>
      <RankingList payload={payload} values={vote.values} />
      <p className="caption footnote">
        {isVoteSaved ? messages.receipt.changeLater : messages.receipt.changeNow}
      </p>
    </StepLayout>
  );
}
