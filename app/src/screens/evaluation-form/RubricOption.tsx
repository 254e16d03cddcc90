import type { Rubric, Starter } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getRubricIcon } from '../../components/getRubricIcon';
import { IconTile } from '../../components/IconTile';
import { Pill } from '../../components/Pill';
import { RadioIcon } from '../../components/RadioIcon';
import { Touchable } from '../../components/Touchable';
import { ListRow } from '../../list-items/ListRow';
import { createThemedStyles } from '../../theme';
import { joinLabel } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

interface RubricOptionProps {
  rubric: Rubric | Starter;
  /** Replaces the list of category names. */
  description?: string;
  badge?: string;
  isSelected: boolean;
  onSelect: () => void;
}

/** A radio row that expands to show the categories and weights when selected. */
export function RubricOption({
  rubric,
  description,
  badge,
  isSelected,
  onSelect,
}: RubricOptionProps): ReactElement {
  const styles = useStyles();
  const { name, categories } = rubric;
  const subtitle = description ?? categories.map((category) => category.name).join(', ');
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinLabel(name, badge, subtitle)}
      onPress={onSelect}
      style={isSelected && styles.selected}
    >
      <ListRow
        leading={<IconTile name={getRubricIcon(rubric)} />}
        title={name}
        subtitle={isSelected ? getText('common.categoryCount', { count: categories.length }) : subtitle}
        subtitleLineCount={1}
        trailing={
          <>
            {badge !== undefined && <Pill label={badge} />}
            <RadioIcon isSelected={isSelected} />
          </>
        }
      />
      {isSelected && (
        <View style={styles.categories}>
          {categories.map((category) => (
            <Pill key={category.name} variant="outline" label={`${category.name} ×${category.weight}`} />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.accentSurface },
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: 4, paddingHorizontal: 14, paddingBottom: 12 },
}));
