import { formatScore, getRatingValues, type Category } from '@rankshape/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { MiniRadar } from '../../../components/radar/MiniRadar';
import type { SeriesVariant } from '../../../components/radar/RadarPolygon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../../theme';
import { describePartialRating, describeScore, joinLabel } from '../../../translations/descriptions';
import type { TierEntry } from './tierBlocks';

export interface TierChipProps {
  entry: TierEntry;
  categories: Category[];
  variant: SeriesVariant;
  onPress: (participantId: string) => void;
}

export function TierChip({ entry, categories, variant, onPress }: TierChipProps): ReactElement {
  const styles = useStyles();
  const { participant, score, ratedCategoryCount } = entry;
  const partialRating = describePartialRating(ratedCategoryCount, categories.length);
  return (
    <Touchable
      aria-label={joinLabel(participant.name, describeScore(score), partialRating)}
      onPress={() => onPress(participant.id)}
      style={styles.chip}
    >
      <MiniRadar values={getRatingValues(categories, participant.ratings)} size={30} variant={variant} />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={2}>
          {participant.name}
        </AppText>
        {partialRating !== null && (
          <AppText variant="caption" color="textSecondary">
            {partialRating}
          </AppText>
        )}
      </View>
      <AppText variant="captionStrong" color="textSecondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
        {formatScore(score)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 6,
    paddingRight: 10,
    paddingVertical: 2,
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flexShrink: 1 },
}));
