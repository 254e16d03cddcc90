import { formatScore, getTier } from '@rankshape/core';
import type { VNode } from 'preact';
import { messages } from '../translations/messages';
import './Score.css';

/** An overall score with its tier badge. */
export function Score({ score }: { score: number | null }): VNode {
  if (score === null) {
    return (
      <span className="score score-empty">
        <span aria-hidden="true">{formatScore(score)}</span>
        <span className="visually-hidden">{messages.score.notRated}</span>
      </span>
    );
  }
  const tier = getTier(score);
  return (
    <span className="score">
      <span className="visually-hidden">{messages.score.label} </span>
      <span>{formatScore(score)}</span>
      <span className="visually-hidden"> {messages.score.tier} </span>
      <span className="tier-badge" style={{ background: `var(--tier-${tier.toLowerCase()})` }}>
        {tier}
      </span>
    </span>
  );
}
