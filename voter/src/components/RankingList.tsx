import {
  attachRatings,
  getRatingValues,
  rankParticipants,
  type Category,
  type NamedParticipant,
  type RankedEntry,
  type RatedParticipant,
  type SharedPayload,
  type VoteValues,
} from '@rankshape/core';
import type { VNode } from 'preact';
import { formatMessage, messages } from '../translations/messages';
import { MiniRadar } from './RadarChart';
import { Score } from './Score';
import './RankingList.css';

type Entry = RankedEntry<RatedParticipant>;

function describeEntry({ ratedCategoryCount: count, isTied }: Entry, total: number): string {
  if (count === 0) return messages.score.skipped;
  const details = [];
  if (isTied) details.push(messages.ranking.tied);
  if (count < total) details.push(formatMessage(messages.ranking.ratedCount, { count, total }));
  return details.join(' · ');
}

interface EntrySummaryProps {
  entry: Entry;
  categories: Category[];
  unansweredCount: number;
}

function EntrySummary({ entry, categories, unansweredCount }: EntrySummaryProps): VNode {
  const isComplete = unansweredCount === 0;
  return (
    <>
      <MiniRadar values={getRatingValues(categories, entry.participant.ratings)} />
      <span className="ranking-text">
        <bdi>{entry.participant.name}</bdi>
        {isComplete ? (
          <span className="caption">{describeEntry(entry, categories.length)}</span>
        ) : (
          <span className="caption warning-text">
            {formatMessage(messages.review.remaining, { count: unansweredCount })}
          </span>
        )}
      </span>
      {isComplete ? (
        <Score score={entry.score} />
      ) : (
        <span className="link-text">{messages.review.rateNow}</span>
      )}
    </>
  );
}

interface RankingListProps {
  payload: SharedPayload;
  values: VoteValues;
  getUnansweredCount?: (participant: NamedParticipant) => number;
  /** Makes each row a button. Without it, the rows are static and show their rank. */
  onSelect?: (participant: NamedParticipant) => void;
}

export function RankingList({ payload, values, getUnansweredCount, onSelect }: RankingListProps): VNode {
  const { categories, participants } = payload;
  const entries = rankParticipants(categories, attachRatings(participants, values));
  return (
    <ol className="card divided-list" aria-label={messages.ranking.title}>
      {entries.map((entry) => {
        const unansweredCount = getUnansweredCount?.(entry.participant) ?? 0;
        const summary = (
          <EntrySummary entry={entry} categories={categories} unansweredCount={unansweredCount} />
        );
        return (
          <li key={entry.participant.id}>
            {onSelect ? (
              <button className="ranking-row" onClick={() => onSelect(entry.participant)}>
                {summary}
              </button>
            ) : (
              <div className="ranking-row">
                <span className="ranking-rank">{entry.rank}</span>
                {summary}
              </div>
            )}
          </li>
        );
      })}
    </ol>
  );
}
