import { rankByCategory, rankParticipants } from '@rankshape/core';
import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { RankTransition } from '../../../components/RankTransition';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { VirtualList } from '../../../components/VirtualList';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useParticipantNavigation } from '../../../navigation/useParticipantNavigation';
import type { EvaluationWithRubric } from '../../../store/selectors';
import { getText } from '../../../translations/getText';
import { NoParticipantsState } from '../NoParticipantsState';
import type { LeaderboardItem } from './leaderboardItem';
import { LeaderboardRow } from './LeaderboardRow';
import { LeaderCard } from './LeaderCard';
import { SortChips } from './SortChips';

export function LeaderboardSegment({ evaluation, rubric }: EvaluationWithRubric): ReactElement {
  const { id: evaluationId, participants } = evaluation;
  const { categories } = rubric;
  const navigation = useAppNavigation();
  const { openParticipant } = useParticipantNavigation(evaluationId);
  const [sortCategoryId, setSortCategoryId] = useState<string>();
  const sortCategory = categories.find((category) => category.id === sortCategoryId);

  const items = useMemo((): LeaderboardItem[] => {
    const entries = rankParticipants(categories, participants);
    return sortCategory
      ? rankByCategory(entries, sortCategory.id)
      : entries.map((entry) => ({ ...entry, overallEntry: entry }));
  }, [categories, participants, sortCategory]);

  const [firstItem, secondItem] = items;
  if (!firstItem) return <NoParticipantsState evaluationId={evaluationId} textScope="leaderboard" />;

  const hasLeader = firstItem.score !== null;
  const rowItems = hasLeader ? items.slice(1) : items;
  const itemProps = { categories, sortCategory, onPress: openParticipant };
  return (
    <>
      <VirtualList
        data={rowItems}
        keyExtractor={(item) => item.overallEntry.participant.id}
        renderItem={({ item, index }) => (
          <RankTransition participantId={item.overallEntry.participant.id} index={index}>
            <CardSegment index={index} count={rowItems.length}>
              <LeaderboardRow item={item} {...itemProps} />
            </CardSegment>
          </RankTransition>
        )}
        ListHeaderComponent={
          <>
            <SortChips
              categories={categories}
              selectedCategoryId={sortCategory?.id}
              onSelect={setSortCategoryId}
            />
            {hasLeader && (
              <LeaderCard item={firstItem} secondScore={secondItem?.score ?? null} {...itemProps} />
            )}
          </>
        }
      />
      <ScreenFooter>
        <Button
          variant="secondary"
          icon="compare-horizontal"
          label={getText('leaderboard.compare')}
          onPress={() => navigation.navigate('Compare', { evaluationId })}
        />
        <Button
          variant="secondary"
          icon="tune-variant"
          label={getText('leaderboard.adjustWeights')}
          onPress={() => navigation.navigate('AdjustWeights', { evaluationId })}
        />
      </ScreenFooter>
    </>
  );
}
