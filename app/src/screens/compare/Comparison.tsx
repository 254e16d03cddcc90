import type { Category, RankedEntry } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, CardGroup } from '../../components/Card';
import { RadarChart } from '../../components/radar/RadarChart';
import { useRadarLayout } from '../../components/radar/useRadarLayout';
import { useIsLargeText } from '../../hooks/layoutHooks';
import { formatCategoryName } from '../../translations/descriptions';
import { ComparisonRow } from './ComparisonRow';
import { SideSelector } from './SideSelector';
import { SIDES, type ComparedPair, type Side } from './useComparedPair';

interface ComparisonProps {
  categories: Category[];
  entries: RankedEntry[];
  pair: ComparedPair;
  onSelect: (side: Side, entry: RankedEntry) => void;
}

export function Comparison({ categories, entries, pair, onSelect }: ComparisonProps): ReactElement {
  const isLargeText = useIsLargeText();
  const layout = useRadarLayout(categories, { horizontalMargin: 20, maxHeight: 260 });
  const series = SIDES.map((side) => ({ ...pair[side].participant, variant: side }));
  return (
    <>
      <View style={[styles.selectors, !isLargeText && styles.selectorRow]}>
        {SIDES.map((side) => (
          <View key={side} style={!isLargeText && styles.selectorCell}>
            <SideSelector
              side={side}
              entry={pair[side]}
              entries={entries}
              categoryCount={categories.length}
              onSelect={(entry) => onSelect(side, entry)}
            />
          </View>
        ))}
      </View>
      <Card style={styles.chartCard}>
        <RadarChart categories={categories} layout={layout} series={series} />
      </Card>
      <CardGroup>
        {categories.map((category, index) => (
          <ComparisonRow
            key={category.id}
            category={category}
            title={formatCategoryName(category.name, index, layout.isNumbered)}
            pair={pair}
          />
        ))}
      </CardGroup>
    </>
  );
}

const styles = StyleSheet.create({
  selectors: { gap: 8 },
  selectorRow: { flexDirection: 'row' },
  selectorCell: { flex: 1 },
  chartCard: { paddingVertical: 12 },
});
