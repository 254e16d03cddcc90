import { addWeightPercentages, MAX_RATING, MAX_WEIGHT, type Starter } from '@rankshape/core';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, CardGroup } from '../../components/Card';
import { RADAR_MARKER_RADIUS, RadarFrame } from '../../components/radar/RadarFrame';
import { RadarPolygon } from '../../components/radar/RadarPolygon';
import { useRadarLayout } from '../../components/radar/useRadarLayout';
import { Section } from '../../components/Section';
import { useIsCompactLayout } from '../../hooks/layoutHooks';
import { SCREEN_PADDING } from '../../theme';
import { formatCategoryName } from '../../translations/descriptions';
import { getText } from '../../translations/getText';
import { StarterCategoryRow } from './StarterCategoryRow';

const CHART_PADDING = 8;

/** The weights of `starter`, as a radar chart and as a list. */
export function StarterOverview({ starter }: { starter: Starter }): ReactElement {
  // A starter's categories have no ids until they are copied. Their names are unique.
  const categories = useMemo(
    () => addWeightPercentages(starter.categories.map((category) => ({ ...category, id: category.name }))),
    [starter],
  );
  const maxHeight = useIsCompactLayout() ? 180 : 220;
  const layout = useRadarLayout(categories, { horizontalMargin: SCREEN_PADDING + CHART_PADDING, maxHeight });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Section title={getText('starterPreview.chartTitle')}>
        <Card style={styles.chartCard}>
          <RadarFrame layout={layout} isOnGradient={false}>
            <RadarPolygon
              values={categories.map(({ weight }) => (weight / MAX_WEIGHT) * MAX_RATING)}
              radius={layout.radius}
              variant="primary"
              markerRadius={RADAR_MARKER_RADIUS}
            />
          </RadarFrame>
        </Card>
      </Section>
      <Section title={getText('starterPreview.listTitle')}>
        <CardGroup>
          {categories.map(({ id, name, weight, percentage }, index) => (
            <StarterCategoryRow
              key={id}
              name={formatCategoryName(name, index, layout.isNumbered)}
              weight={weight}
              percentage={percentage}
            />
          ))}
        </CardGroup>
        <AppText variant="caption" color="textSecondary">
          {getText('starterPreview.note')}
        </AppText>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { padding: SCREEN_PADDING, gap: 16 },
  chartCard: { paddingVertical: CHART_PADDING },
});
