import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WeightPicker } from '../../components/WeightPicker';
import { MIN_TOUCH_SIZE } from '../../theme';
import { getText } from '../../translations/getText';

/** The window width that fits the label, the picker and the percentage on one row, at a font scale of 1. */
const SINGLE_ROW_MIN_WIDTH = 360;

type CategoryWeightProps = ComponentProps<typeof WeightPicker> & { percentage: number };

export function CategoryWeight({ percentage, ...pickerProps }: CategoryWeightProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const percentageText = getText('weights.percentageOfScore', { percentage });
  const label = (
    <AppText aria-hidden variant="caption" color="textSecondary" style={styles.label}>
      {getText('weights.label')}
    </AppText>
  );

  // The picker does not shrink with small text.
  if (width < SINGLE_ROW_MIN_WIDTH * Math.max(fontScale, 1)) {
    return (
      <View style={styles.stack}>
        <View style={styles.captions}>
          {label}
          <AppText variant="caption" color="textSecondary">
            {percentageText}
          </AppText>
        </View>
        <WeightPicker {...pickerProps} />
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {label}
      <View style={styles.picker}>
        <WeightPicker {...pickerProps} />
      </View>
      <AppText aria-label={percentageText} variant="caption" color="textSecondary" style={styles.percentage}>
        {getText('weights.percentage', { percentage })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { paddingHorizontal: 12, paddingTop: 4 },
  captions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 12 },
  label: { marginRight: 10 },
  picker: { flex: 1 },
  percentage: { minWidth: MIN_TOUCH_SIZE, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
