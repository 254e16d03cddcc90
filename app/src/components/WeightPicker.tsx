import { MAX_WEIGHT, MIN_WEIGHT } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRuntime } from '../store/hooks';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE } from '../theme';
import { getText } from '../translations/getText';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const WEIGHTS = Array.from({ length: MAX_WEIGHT - MIN_WEIGHT + 1 }, (_, index) => MIN_WEIGHT + index);
const TEXT_COLORS = { lower: 'accent', selected: 'onFilled', higher: 'textSecondary' } as const;
/** The space between an option's touch target and its visible box. */
const OPTION_INSET = 2;

export const WEIGHT_PICKER_MIN_WIDTH = WEIGHTS.length * MIN_TOUCH_SIZE - 2 * OPTION_INSET;

function getOptionState(optionWeight: number, selectedWeight: number): keyof typeof TEXT_COLORS {
  if (optionWeight === selectedWeight) return 'selected';
  return optionWeight < selectedWeight ? 'lower' : 'higher';
}

interface WeightPickerProps {
  /** Used in the accessibility labels. */
  categoryName: string;
  weight: number;
  onChange: (weight: number) => void;
}

/** A radio group that fills up to the selected weight, and spans the width of its parent. */
export function WeightPicker({ categoryName, weight, onChange }: WeightPickerProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useRuntime().services;

  function selectWeight(nextWeight: number): void {
    if (nextWeight === weight) return;
    haptics.playSelection();
    onChange(nextWeight);
  }

  return (
    <View
      role="radiogroup"
      aria-label={getText('weights.group', { category: categoryName })}
      style={styles.group}
    >
      {WEIGHTS.map((optionWeight) => {
        const state = getOptionState(optionWeight, weight);
        return (
          <Touchable
            key={optionWeight}
            role="radio"
            aria-checked={state === 'selected'}
            aria-label={getText('weights.option', { category: categoryName, weight: optionWeight })}
            onPress={() => selectWeight(optionWeight)}
            style={styles.touchTarget}
          >
            <View style={[styles.option, styles[state]]}>
              <AppText
                variant="captionStrong"
                color={TEXT_COLORS[state]}
                maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
              >
                {optionWeight}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { flexDirection: 'row', marginHorizontal: -OPTION_INSET },
  touchTarget: {
    flexGrow: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingHorizontal: OPTION_INSET,
    paddingVertical: 4,
  },
  option: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  lower: { backgroundColor: colors.accentBorder },
  selected: { backgroundColor: colors.accentButton },
  higher: { backgroundColor: colors.surfaceMuted },
}));
