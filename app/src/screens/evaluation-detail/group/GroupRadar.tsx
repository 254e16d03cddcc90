import {
  computeOverallScore,
  findMostDividedCategory,
  formatScore,
  type Category,
  type GroupResult,
  type RadarLayout,
} from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RadarChart, type RadarSeries } from '../../../components/radar/RadarChart';
import { SeriesMarker } from '../../../components/radar/SeriesMarker';
import { getText } from '../../../translations/getText';

interface GroupRadarProps {
  result: GroupResult;
  categories: Category[];
  layout: RadarLayout;
}

function describeAgreement({ categoryStatistics, voterCount }: GroupResult): string | null {
  const mostDivided = findMostDividedCategory(categoryStatistics);
  if (!mostDivided) return voterCount > 1 ? getText('group.unanimous') : null;
  const { category, min, max } = mostDivided;
  return getText('group.mostDivided', {
    category: category.name,
    min: formatScore(min),
    max: formatScore(max),
  });
}

/** The group's means over the owner's ratings. A series without any rating is omitted. */
export function GroupRadar({ result, categories, layout }: GroupRadarProps): ReactElement {
  const allSeries: RadarSeries[] = [
    { name: getText('group.ownerSeries'), ratings: result.participant.ratings, variant: 'primary' },
    { name: getText('group.groupSeries'), ratings: result.categoryMeans, variant: 'secondary' },
  ];
  const scoredSeries = allSeries
    .map((series) => ({ ...series, score: computeOverallScore(categories, series.ratings) }))
    .filter(({ score }) => score !== null);
  const agreement = describeAgreement(result);
  return (
    <View style={styles.content}>
      <RadarChart categories={categories} layout={layout} series={scoredSeries} />
      <View style={styles.legend}>
        {scoredSeries.map(({ name, variant, score }) => (
          <View key={variant} style={styles.legendEntry}>
            <SeriesMarker variant={variant} />
            <AppText variant="captionStrong">{`${name} ${formatScore(score)}`}</AppText>
          </View>
        ))}
      </View>
      {agreement !== null && (
        <AppText variant="caption" color="textSecondary" style={styles.agreement}>
          {agreement}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 4, paddingBottom: 12 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 16 },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  agreement: { textAlign: 'center', paddingHorizontal: 14 },
});
