import {
  addWeightPercentages,
  appendCategory,
  MAX_CATEGORY_COUNT,
  MIN_CATEGORY_COUNT,
  moveCategory,
} from '@rankshape/core';
import { useRef, type ComponentProps, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Section } from '../../components/Section';
import { useRuntime } from '../../store/hooks';
import { createThemedStyles } from '../../theme';
import { getText } from '../../translations/getText';
import { CategoryCard } from './CategoryCard';
import { createBlankCategory } from './initialDraft';
import type { RubricFormState } from './useRubricForm';

interface CategoryListProps {
  form: RubricFormState;
  /** The enclosing scroll view, which scrolls when a drag reaches its edge. */
  scrollableRef: ComponentProps<typeof Sortable.Grid>['scrollableRef'];
}

export function CategoryList({ form, scrollableRef }: CategoryListProps): ReactElement {
  const styles = useStyles();
  const { haptics, random } = useRuntime().services;
  const addedCategoryId = useRef<string | null>(null);
  const categoryCount = form.draft.categories.length;

  function addCategory(): void {
    const category = createBlankCategory(random);
    addedCategoryId.current = category.id;
    form.updateCategories((categories) => appendCategory(categories, category));
  }

  // Sortable keeps a new card off-screen until it is measured. The list grows when the card has its position.
  function focusAddedCategory(): void {
    if (addedCategoryId.current !== null) form.focusField(addedCategoryId.current);
    addedCategoryId.current = null;
  }

  // The keyboard would cover the bottom edge, where auto-scroll starts.
  function handleDragStart(): void {
    Keyboard.dismiss();
    haptics.playLightImpact();
  }

  return (
    <Section
      title={getText('rubricEditor.categories')}
      caption={getText('rubricEditor.categoryCount', { categoryCount, max: MAX_CATEGORY_COUNT })}
    >
      <View onLayout={focusAddedCategory} style={styles.list}>
        <Sortable.Grid
          data={addWeightPercentages(form.draft.categories)}
          renderItem={({ item, index }) => <CategoryCard form={form} category={item} index={index} />}
          rowGap={8}
          customHandle
          scrollableRef={scrollableRef}
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={1.02}
          inactiveItemOpacity={0.7}
          onDragStart={handleDragStart}
          onOrderChange={() => haptics.playSelection()}
          onDragEnd={({ fromIndex, toIndex }) =>
            form.updateCategories((categories) => moveCategory(categories, fromIndex, toIndex))
          }
        />
      </View>
      {categoryCount < MAX_CATEGORY_COUNT && (
        <Button
          variant="text"
          icon="plus"
          label={getText('rubricEditor.add')}
          onPress={addCategory}
          style={styles.addButton}
        />
      )}
      <AppText variant="caption" color="textSecondary">
        {getText('rubricEditor.hint', { min: MIN_CATEGORY_COUNT, max: MAX_CATEGORY_COUNT })}
      </AppText>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A dragged card passes over the elements below the list.
  list: { zIndex: 1 },
  addButton: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
}));
