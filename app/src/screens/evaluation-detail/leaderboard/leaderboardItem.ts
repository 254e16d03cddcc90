import { formatScore, type Category, type CategoryRankedEntry } from '@rankshape/core';
import {
  describePartialRating,
  describeRank,
  describeRating,
  describeScore,
  joinDetails,
  joinLabel,
} from '../../../translations/descriptions';
import { getText } from '../../../translations/getText';

/** `score` is the sort value: the rating in `sortCategory`, or the overall score without one. */
export type LeaderboardItem = CategoryRankedEntry;

export interface LeaderboardItemProps {
  item: LeaderboardItem;
  categories: Category[];
  sortCategory: Category | undefined;
  onPress: (participantId: string) => void;
}

/** Returns the text beside the participant's name, and the accessibility label of the whole item. */
export function describeLeaderboardItem({ item, categories, sortCategory }: LeaderboardItemProps): {
  detail: string;
  label: string;
} {
  const { participant, score: overallScore, ratedCategoryCount } = item.overallEntry;
  const valueText = sortCategory ? describeRating(item.score) : describeScore(item.score);
  if (item.score === null) return { detail: valueText, label: joinLabel(participant.name, valueText) };
  const detail = joinDetails(
    item.isTied && getText('score.tied'),
    sortCategory && getText('leaderboard.overallScore', { score: formatScore(overallScore) }),
    describePartialRating(ratedCategoryCount, categories.length),
  );
  return { detail, label: joinLabel(describeRank(item.rank), participant.name, valueText, detail) };
}
