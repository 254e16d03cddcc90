import { getRating, type Category, type GroupResult } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useRadarLayout } from '../../../components/radar/useRadarLayout';
import { ScoreWithTier } from '../../../components/ScoreWithTier';
import { Touchable } from '../../../components/Touchable';
import { useIsLargeText, useIsNarrowLayout } from '../../../hooks/layoutHooks';
import { createThemedStyles, MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../../theme';
import { describeScoreDetails, formatCategoryName, joinDetails } from '../../../translations/descriptions';
import { getText } from '../../../translations/getText';
import { CategoryRangeRow } from './CategoryRangeRow';
import { GroupRadar } from './GroupRadar';

const CHART_BOUNDS = { horizontalMargin: SCREEN_PADDING + 8, maxHeight: 220 };

interface GroupResultCardProps {
  result: GroupResult;
  categories: Category[];
  /** Whether the category rows start expanded. They always do when they are the legend of a numbered chart. */
  isInitiallyExpanded: boolean;
}

function describeGroupRank(rank: number | null): string {
  if (rank === null) return getText('group.noVotes');
  return rank === 1 ? getText('group.pick') : getText('group.rank', { rank });
}

export function GroupResultCard({
  result,
  categories,
  isInitiallyExpanded,
}: GroupResultCardProps): ReactElement {
  const { participant, score, rank, isTied, ratedCategoryCount, categoryStatistics } = result;
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrowLayout();
  const layout = useRadarLayout(categories, CHART_BOUNDS);
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded || layout.isNumbered);
  return (
    <Card>
      <View style={[styles.heading, !isLargeText && styles.headingRow]}>
        <View style={!isLargeText && styles.flexibleText}>
          <AppText variant="overline" color="textSecondary">
            {joinDetails(
              describeGroupRank(rank),
              describeScoreDetails({ isTied, ratedCategoryCount }, categories.length),
            )}
          </AppText>
          <AppText role="heading" variant="title">
            {participant.name}
          </AppText>
        </View>
        {score !== null && <ScoreWithTier score={score} isLarge={isLargeText || !isNarrow} isAccessible />}
      </View>
      <GroupRadar result={result} categories={categories} layout={layout} />
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.disclosure}
      >
        <AppText variant="captionStrong" color="accent" style={styles.flexibleText}>
          {getText('group.categories')}
        </AppText>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" />
      </Touchable>
      {isExpanded && (
        <View style={styles.categories}>
          {categories.map(({ id, name }, index) => (
            <CategoryRangeRow
              key={id}
              name={formatCategoryName(name, index, layout.isNumbered)}
              statistics={categoryStatistics.find(({ category }) => category.id === id)}
              ownerRating={getRating(participant.ratings, id)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { gap: 8, padding: 14, paddingBottom: 8 },
  headingRow: { flexDirection: 'row', alignItems: 'center' },
  flexibleText: { flex: 1 },
  disclosure: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 8,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  categories: { gap: 12, paddingHorizontal: 14, paddingBottom: 20 },
}));
