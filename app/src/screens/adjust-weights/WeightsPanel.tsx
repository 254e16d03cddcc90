import { addWeightPercentages, estimateTextWidth, type Category } from '@rankshape/core';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { SectionHeader } from '../../components/SectionHeader';
import { WEIGHT_PICKER_MIN_WIDTH, WeightPicker } from '../../components/WeightPicker';
import { createThemedStyles, RADII, SCREEN_PADDING, TYPOGRAPHY } from '../../theme';
import { getText } from '../../translations/getText';

const COLUMN_GAP = 8;

/** Returns the width of the name column beside the pickers, or null when a name does not fit on one line there. */
function useNameColumnWidth(categories: Category[]): number | null {
  const { width, fontScale } = useWindowDimensions();
  const columnWidth = width - 2 * SCREEN_PADDING - WEIGHT_PICKER_MIN_WIDTH - COLUMN_GAP;
  const fontSize = TYPOGRAPHY.label.fontSize * fontScale;
  return categories.every(({ name }) => estimateTextWidth(name, fontSize) <= columnWidth)
    ? columnWidth
    : null;
}

interface WeightsPanelProps {
  categories: Category[];
  onChangeWeight: (categoryId: string, weight: number) => void;
}

/** Takes at most half of its parent's height, and scrolls beyond that. */
export function WeightsPanel({ categories, onChangeWeight }: WeightsPanelProps): ReactElement {
  const styles = useStyles();
  const nameColumnWidth = useNameColumnWidth(categories);
  const isStacked = nameColumnWidth === null;
  return (
    <View style={styles.panel}>
      <ScrollView persistentScrollbar alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <SectionHeader title={getText('adjustWeights.prompt')} />
        {addWeightPercentages(categories).map(({ id, name, weight, percentage }) => (
          <View key={id} style={!isStacked && styles.row}>
            <View style={isStacked ? styles.row : { width: nameColumnWidth }}>
              <AppText variant="label" style={isStacked && styles.fill}>
                {name}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {getText('weights.percentage', { percentage })}
              </AppText>
            </View>
            <View style={!isStacked && styles.fill}>
              <WeightPicker
                categoryName={name}
                weight={weight}
                onChange={(nextWeight) => onChangeWeight(id, nextWeight)}
              />
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    maxHeight: '50%',
    borderTopLeftRadius: RADII.modal,
    borderTopRightRadius: RADII.modal,
    paddingTop: 8,
    backgroundColor: colors.surface,
    boxShadow: `0 -1px 0 ${colors.border}, 0 -6px 20px -14px ${colors.backdrop}`,
  },
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 6, gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: COLUMN_GAP },
  fill: { flex: 1 },
}));
