import {
  MIN_CATEGORY_COUNT,
  moveCategory,
  normalizeText,
  removeCategory,
  updateCategory,
  type Category,
} from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { getText } from '../../translations/getText';
import { CategoryWeight } from './CategoryWeight';
import { DragHandle } from './DragHandle';
import type { RubricFormState } from './useRubricForm';

interface CategoryCardProps {
  form: RubricFormState;
  category: Category & { percentage: number };
  index: number;
}

export function CategoryCard({ form, category, index }: CategoryCardProps): ReactElement {
  const { updateCategories } = form;
  const categoryCount = form.draft.categories.length;
  const placeholder = getText('rubricEditor.category', { position: index + 1 });
  const categoryName = normalizeText(category.name) || placeholder;
  // Sortable passes new props one commit late, so a field bound to `category.name` would revert each keystroke.
  const [name, setName] = useState(category.name);

  function changeName(newName: string): void {
    setName(newName);
    form.setCategoryName(category.id, newName);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.nameRow}>
        <DragHandle
          categoryName={categoryName}
          index={index}
          categoryCount={categoryCount}
          onMove={(targetIndex) =>
            updateCategories((categories) => moveCategory(categories, index, targetIndex))
          }
        />
        <TextField
          {...form.getFocusProps(category.id)}
          label={getText('rubricEditor.categoryName', { position: index + 1 })}
          placeholder={placeholder}
          value={name}
          onChangeText={changeName}
          errorMessage={form.errors.get(category.id)}
          containerStyle={styles.nameField}
        />
        <View style={styles.removeButton}>
          <IconButton
            icon="minus-circle-outline"
            label={getText('rubricEditor.remove', { category: categoryName })}
            isDisabled={categoryCount <= MIN_CATEGORY_COUNT}
            onPress={() => updateCategories((categories) => removeCategory(categories, category.id))}
          />
        </View>
      </View>
      <CategoryWeight
        categoryName={categoryName}
        weight={category.weight}
        percentage={category.percentage}
        onChange={(weight) =>
          updateCategories((categories) => updateCategory(categories, category.id, { weight }))
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 6, gap: 4 },
  nameRow: { flexDirection: 'row', alignItems: 'flex-start' },
  nameField: { flex: 1 },
  removeButton: { paddingTop: 2 },
});
