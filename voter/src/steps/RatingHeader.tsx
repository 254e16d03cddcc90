import {
  computeOverallScore,
  getRatingValues,
  type RadarLayout,
  type Ratings,
  type SharedPayload,
} from '@rankshape/core';
import type { VNode } from 'preact';
import { PageHeading } from '../components/PageHeading';
import { describeRatings, RadarChart } from '../components/RadarChart';
import { Score } from '../components/Score';
import { formatMessage, messages } from '../translations/messages';
import './RatingHeader.css';

/** With more participants the progress bar is continuous, because segments would be too narrow to see. */
const MAX_SEGMENT_COUNT = 20;

interface RatingHeaderProps {
  payload: SharedPayload;
  name: string;
  /** The participant's one-based position in the ballot. */
  position: number;
  ratings: Ratings;
  radarLayout?: RadarLayout;
}

export function RatingHeader({ payload, name, position, ratings, radarLayout }: RatingHeaderProps): VNode {
  const { categories, participants } = payload;
  const count = participants.length;
  return (
    <>
      <div
        className={count <= MAX_SEGMENT_COUNT ? 'progress progress-segmented' : 'progress'}
        style={{ '--step-position': position, '--step-count': count }}
      />
      <div className="rating-overview">
        <div className="rating-title">
          <p className="section-label">{formatMessage(messages.rating.position, { position, count })}</p>
          <PageHeading text={name} />
          <div role="status">
            <Score score={computeOverallScore(categories, ratings)} />
          </div>
        </div>
        <RadarChart
          layout={radarLayout}
          values={getRatingValues(categories, ratings)}
          description={describeRatings(categories, ratings)}
        />
      </div>
    </>
  );
}
