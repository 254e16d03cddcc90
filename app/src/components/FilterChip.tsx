import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII } from '../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One option of a single-choice row. The parent has the role "radiogroup". */
export function FilterChip({ label, isSelected, onPress }: FilterChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText variant="captionStrong" color={isSelected ? 'onFilled' : 'textSecondary'}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primaryButton, backgroundColor: colors.primaryButton },
}));
