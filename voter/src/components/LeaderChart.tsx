import {
  attachRatings,
  findLeader,
  getRatingValues,
  type SharedPayload,
  type VoteValues,
} from '@rankshape/core';
import type { VNode } from 'preact';
import { messages } from '../translations/messages';
import { describeRatings, RadarChart } from './RadarChart';
import { useRadarLayout } from './useRadarLayout';
import './LeaderChart.css';

/** The chart of the voter's highest-ranked participant. Only the wide layout has room for it. */
export function LeaderChart({
  payload,
  values,
}: {
  payload: SharedPayload;
  values: VoteValues;
}): VNode | null {
  const { categories, participants } = payload;
  const { layout, isWide } = useRadarLayout(categories);
  const leader = findLeader(categories, attachRatings(participants, values))?.participant;
  if (!isWide || !leader) return null;
  return (
    <figure className="leader-chart">
      <figcaption>
        <p className="section-label">{messages.ranking.leader}</p>
        <bdi>{leader.name}</bdi>
      </figcaption>
      <RadarChart
        // Axis numbers would need a legend, which the ranking does not have.
        layout={layout.isNumbered ? undefined : layout}
        values={getRatingValues(categories, leader.ratings)}
        description={describeRatings(categories, leader.ratings)}
      />
    </figure>
  );
}
