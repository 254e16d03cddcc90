import { formatScore, getRating, type Category } from '@rankshape/core';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { WeightSuffix } from '../../components/WeightSuffix';
import { useIsLargeText } from '../../hooks/layoutHooks';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme';
import { formatCategoryName } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import type { ParticipantDraft } from './participantDraft';
import { RatingSlider } from './RatingSlider';

function RatingValue({ draft, categoryId }: { draft: ParticipantDraft; categoryId: string }): ReactElement {
  const rating = useStore(draft.store, ({ ratings }) => getRating(ratings, categoryId));
  return (
    <AppText aria-hidden variant="score" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE} style={styles.value}>
      {formatScore(rating)}
    </AppText>
  );
}

interface RatingRowProps {
  draft: ParticipantDraft;
  category: Category;
  categoryIndex: number;
  isNumbered: boolean;
  savedRating: number | null;
}

export const RatingRow = memo(function RatingRow({
  draft,
  category,
  categoryIndex,
  isNumbered,
  savedRating,
}: RatingRowProps): ReactElement {
  const isRated = useStore(draft.store, ({ ratings }) => getRating(ratings, category.id) !== null);
  const previousRating = useRef(0);
  const isLargeText = useIsLargeText();

  function toggleNotRated(): void {
    const rating = getRating(draft.store.getState().ratings, category.id);
    if (rating !== null) previousRating.current = rating;
    draft.setRating(category.id, rating === null ? previousRating.current : null);
    draft.saveChanges();
  }

  const toggleColor = isRated ? 'textSecondary' : 'accent';
  return (
    <View style={styles.row}>
      <View style={!isLargeText && styles.labelRow}>
        <AppText variant="headline" style={styles.name}>
          {formatCategoryName(category.name, categoryIndex, isNumbered)}
          <WeightSuffix weight={category.weight} />
        </AppText>
        <View style={styles.controls}>
          <Touchable
            role="checkbox"
            aria-checked={!isRated}
            aria-label={getText('editor.notRatedToggle', { category: category.name })}
            onPress={toggleNotRated}
            style={styles.toggle}
          >
            <Icon
              name={isRated ? 'checkbox-blank-outline' : 'checkbox-marked'}
              size={18}
              color={toggleColor}
            />
            <AppText variant="caption" color={toggleColor}>
              {getText('score.notRated')}
            </AppText>
          </Touchable>
          <RatingValue draft={draft} categoryId={category.id} />
        </View>
      </View>
      <RatingSlider draft={draft} category={category} savedRating={savedRating} isRated={isRated} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14 },
  labelRow: { flexDirection: 'row', alignItems: 'center', columnGap: 8 },
  name: { flexGrow: 1, flexShrink: 1, paddingTop: 12 },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  toggle: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: MIN_TOUCH_SIZE, paddingTop: 12 },
  value: { minWidth: 50, paddingTop: 12, textAlign: 'right' },
});
