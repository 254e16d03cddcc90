import {
  countRatedCategories,
  findRank,
  rankParticipants,
  scoreParticipant,
  type Category,
  type Participant,
} from '@rankshape/core';
import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { MAX_PINNED_FONT_SCALE } from '../../theme';
import { describePartialRating, joinDetails } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import type { ParticipantDraft } from './participantDraft';

interface LiveRankProps {
  draft: ParticipantDraft;
  categories: Category[];
  otherParticipants: Participant[];
}

/** The others are ranked only when they change, so a slider step costs one binary search. */
export function LiveRank({ draft, categories, otherParticipants }: LiveRankProps): ReactElement {
  const rankedOthers = useMemo(
    () => rankParticipants(categories, otherParticipants),
    [categories, otherParticipants],
  );
  const rank = useStore(draft.store, (participant) =>
    findRank(rankedOthers, scoreParticipant(categories, participant, participant.ratings)),
  );
  const ratedCategoryCount = useStore(draft.store, ({ ratings }) =>
    countRatedCategories(categories, ratings),
  );
  return (
    <AppText
      variant="caption"
      color="onGradientSecondary"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
    >
      {ratedCategoryCount === 0
        ? getText('score.notRatedYet')
        : joinDetails(
            getText('editor.rank', { rank, participantCount: otherParticipants.length + 1 }),
            describePartialRating(ratedCategoryCount, categories.length),
          )}
    </AppText>
  );
}
