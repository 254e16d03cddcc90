import type { Category } from '@rankshape/core';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FilterChip } from '../../../components/FilterChip';
import { SCREEN_PADDING } from '../../../theme';
import { getText } from '../../../translations/getText';

interface SortChipsProps {
  categories: Category[];
  /** Undefined selects the overall score. */
  selectedCategoryId: string | undefined;
  onSelect: (categoryId: string | undefined) => void;
}

export function SortChips({ categories, selectedCategoryId, onSelect }: SortChipsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={getText('leaderboard.sortBy')}
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <FilterChip
        label={getText('leaderboard.overall')}
        isSelected={selectedCategoryId === undefined}
        onPress={() => onSelect(undefined)}
      />
      {categories.map(({ id, name }) => (
        <FilterChip
          key={id}
          label={name}
          isSelected={id === selectedCategoryId}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SCREEN_PADDING, marginBottom: 8 },
  content: { gap: 6, paddingHorizontal: SCREEN_PADDING },
});
