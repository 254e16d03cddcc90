import {
  findBestCategory,
  getRatingValues,
  scoreParticipant,
  type Category,
  type Participant,
} from '@rankshape/core';
import { memo, type ReactElement } from 'react';
import { MiniRadar } from '../../../components/radar/MiniRadar';
import { ScoreWithTier } from '../../../components/ScoreWithTier';
import { Touchable } from '../../../components/Touchable';
import { useIsNarrowLayout } from '../../../hooks/layoutHooks';
import { ListRow } from '../../../list-items/ListRow';
import { describePartialRating, describeScore, joinLabel } from '../../../translations/descriptions';
import { getText } from '../../../translations/getText';

interface ParticipantRowProps {
  participant: Participant;
  categories: Category[];
  onPress: (participantId: string) => void;
}

export const ParticipantRow = memo(function ParticipantRow({
  participant,
  categories,
  onPress,
}: ParticipantRowProps): ReactElement {
  const { id, name, ratings } = participant;
  const radarSize = useIsNarrowLayout() ? 40 : 50;
  const { score, ratedCategoryCount } = scoreParticipant(categories, participant, ratings);
  const bestCategory = findBestCategory(categories, ratings);
  const detail =
    describePartialRating(ratedCategoryCount, categories.length) ??
    (bestCategory && getText('participants.bestAt', { category: bestCategory.name }));
  return (
    <Touchable aria-label={joinLabel(name, describeScore(score), detail)} onPress={() => onPress(id)}>
      <ListRow
        leading={<MiniRadar values={getRatingValues(categories, ratings)} size={radarSize} />}
        title={name}
        subtitle={detail ?? getText('score.notRatedYet')}
        subtitleLineCount={2}
        trailing={<ScoreWithTier score={score} />}
      />
    </Touchable>
  );
});
