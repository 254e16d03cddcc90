import { STARTERS, type Starter } from '@rankshape/core';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { useIsLargeText } from '../../hooks/layoutHooks';
import { useRuntime } from '../../store/hooks';
import type { StoreState } from '../../store/runtime';
import { isStarterNew } from '../../store/seenStarters';
import { getText } from '../../translations/getText';
import { StarterCard } from './StarterCard';

const CELL_PADDING = 4;

function sortNewStartersFirst(state: StoreState): Starter[] {
  const newStarters = STARTERS.filter(({ starterKey }) => isStarterNew(state, starterKey));
  return [...newStarters, ...STARTERS.filter((starter) => !newStarters.includes(starter))];
}

export const StarterGrid = memo(function StarterGrid(): ReactElement {
  const { store } = useRuntime();
  const isLargeText = useIsLargeText();
  // The order is fixed at mount, so that opening a new starter does not move its card.
  const [starters] = useState(() => sortNewStartersFirst(store.getState()));
  return (
    <Section title={getText('evaluationForm.starters')}>
      <View style={styles.grid}>
        {starters.map((starter) => (
          <View key={starter.starterKey} style={[styles.cell, isLargeText && styles.fullWidthCell]}>
            <StarterCard starter={starter} />
          </View>
        ))}
      </View>
    </Section>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  fullWidthCell: { width: '100%' },
});
