import type { Rubric } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { SectionHeader } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { useAppStore } from '../../store/hooks';
import { compareByRecency } from '../../store/timestamps';
import { getText } from '../../translations/getText';
import { RubricRow } from './RubricRow';
import { StarterGrid } from './StarterGrid';

/** A longer list is collapsed, so that the starters below it stay within reach. */
const COLLAPSED_ROW_COUNT = 6;

interface RubricListProps {
  onCreate: () => void;
  onOpenOptions: (rubric: Rubric) => void;
}

export function RubricList({ onCreate, onOpenOptions }: RubricListProps): ReactElement {
  const rubricsById = useAppStore((state) => state.rubrics);
  const [isExpanded, setIsExpanded] = useState(false);
  const rubrics = Object.values(rubricsById).sort(compareByRecency);
  const isCollapsed = !isExpanded && rubrics.length > COLLAPSED_ROW_COUNT;
  // The last row of a collapsed list is the button that expands it.
  const rowCount = isCollapsed ? COLLAPSED_ROW_COUNT : rubrics.length;
  return (
    <VirtualList
      data={isCollapsed ? rubrics.slice(0, rowCount - 1) : rubrics}
      keyExtractor={(rubric) => rubric.id}
      renderItem={({ item, index }) => (
        <CardSegment index={index} count={rowCount}>
          <RubricRow rubric={item} onOpenOptions={onOpenOptions} />
        </CardSegment>
      )}
      ListHeaderComponent={<SectionHeader title={getText('evaluationForm.myRubrics')} />}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <EmptyState
          illustration={<IconTile name="tune-variant" />}
          title={getText('rubrics.emptyTitle')}
          message={getText('rubrics.emptyMessage')}
        >
          <Button icon="plus" label={getText('evaluationForm.newRubric')} onPress={onCreate} />
        </EmptyState>
      }
      ListFooterComponent={
        <>
          {isCollapsed && (
            <CardSegment index={rowCount - 1} count={rowCount}>
              <Button
                variant="text"
                label={getText('evaluationForm.showAllRubrics', { rubricCount: rubrics.length })}
                onPress={() => setIsExpanded(true)}
              />
            </CardSegment>
          )}
          <View style={styles.starters}>
            <StarterGrid />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: 8 }, starters: { paddingTop: 16 } });
