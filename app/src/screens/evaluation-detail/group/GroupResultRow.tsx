import { computeOverallScore, formatScore, type Category, type GroupResult } from '@rankshape/core';
import type { ReactElement } from 'react';
import { ScoreWithTier } from '../../../components/ScoreWithTier';
import { Touchable } from '../../../components/Touchable';
import { ListRow } from '../../../list-items/ListRow';
import { RankNumber } from '../../../list-items/RankNumber';
import { useColors } from '../../../theme';
import {
  describePartialRating,
  describeRank,
  describeScore,
  joinDetails,
  joinLabel,
} from '../../../translations/descriptions';
import { getText } from '../../../translations/getText';

interface GroupResultRowProps {
  result: GroupResult;
  categories: Category[];
  isSelected: boolean;
  onPress: (participantId: string) => void;
}

export function GroupResultRow({
  result,
  categories,
  isSelected,
  onPress,
}: GroupResultRowProps): ReactElement {
  const { participant, score, rank, isTied, ratedCategoryCount, voterCount } = result;
  const colors = useColors();
  const ownerScore = computeOverallScore(categories, participant.ratings);
  const detail = joinDetails(
    isTied && getText('score.tied'),
    voterCount === 0 ? getText('group.noVotes') : getText('group.voterCount', { count: voterCount }),
    describePartialRating(ratedCategoryCount, categories.length),
    ownerScore !== null && getText('group.ownerScore', { score: formatScore(ownerScore) }),
  );
  return (
    <Touchable
      aria-label={joinLabel(
        describeRank(rank),
        participant.name,
        score !== null && describeScore(score),
        detail,
      )}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(participant.id)}
      style={isSelected && { backgroundColor: colors.accentSurface }}
    >
      <ListRow
        leading={<RankNumber rank={rank} />}
        title={participant.name}
        subtitle={detail}
        trailing={<ScoreWithTier score={score} />}
      />
    </Touchable>
  );
}
