import { formatScore, MAX_RATING, type Category } from '@rankshape/core';
import type { VNode } from 'preact';
import { RatingSlider } from '../components/RatingSlider';
import { formatMessage, messages } from '../translations/messages';
import './CategoryRow.css';

interface CategoryRowProps {
  category: Category;
  /** The category's number on the radar chart, when the axes are numbered. */
  axisNumber?: number;
  rating: number | null;
  isSkipped: boolean;
  onRate: (rating: number) => void;
  onRevert: () => void;
  onSkipChange: (isSkipped: boolean) => void;
}

function describeRating(rating: number | null, isSkipped: boolean): string {
  if (isSkipped) return messages.score.skipped;
  if (rating === null) return messages.score.notRated;
  return formatMessage(messages.rating.value, { value: rating, max: MAX_RATING });
}

export function CategoryRow({
  category,
  axisNumber,
  rating,
  isSkipped,
  onRate,
  onRevert,
  onSkipChange,
}: CategoryRowProps): VNode {
  const { name, weight } = category;
  return (
    <li>
      <div className="category-row">
        <p className="category-name">
          {axisNumber && <span className="category-number">{axisNumber}. </span>}
          <bdi>{name}</bdi>{' '}
          <span className="caption" role="img" aria-label={formatMessage(messages.rating.weight, { weight })}>
            ×{weight}
          </span>
        </p>
        <label className="category-skip caption">
          <input
            type="checkbox"
            checked={isSkipped}
            aria-label={formatMessage(messages.rating.skipCategory, { name })}
            onChange={(event) => onSkipChange(event.currentTarget.checked)}
          />
          <span>{messages.rating.skip}</span>
        </label>
        <span className={rating === null ? 'score score-empty' : 'score'} aria-hidden="true">
          {formatScore(rating)}
        </span>
      </div>
      <RatingSlider
        label={name}
        valueText={describeRating(rating, isSkipped)}
        rating={rating}
        onChange={onRate}
        onRevert={onRevert}
      />
    </li>
  );
}
