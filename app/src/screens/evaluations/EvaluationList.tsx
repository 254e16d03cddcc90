import { searchItems } from '@rankshape/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { SearchField } from '../../components/SearchField';
import { VirtualList } from '../../components/VirtualList';
import { DeleteEvaluationDialog } from '../../modals/DeleteEvaluationDialog';
import { useAppStore } from '../../store/hooks';
import type { StoreState } from '../../store/runtime';
import { compareByRecency } from '../../store/timestamps';
import { getText } from '../../translations/getText';
import { EvaluationCard } from './EvaluationCard';
import { UnreadableRecordBanners } from './UnreadableRecordBanners';

function searchEvaluationIds({ evaluations, rubrics }: StoreState, query: string): string[] {
  return searchItems(
    Object.values(evaluations),
    query,
    ({ title, rubricId }) => `${title} ${rubrics[rubricId]?.name}`,
  )
    .sort(compareByRecency)
    .map((evaluation) => evaluation.id);
}

export function EvaluationList(): ReactElement {
  const [query, setQuery] = useState('');
  const [evaluationIdToDelete, setEvaluationIdToDelete] = useState<string | null>(null);
  const evaluationIds = useAppStore((state) => searchEvaluationIds(state, query));
  return (
    <>
      <VirtualList
        data={evaluationIds}
        keyExtractor={(evaluationId) => evaluationId}
        renderItem={({ item }) => (
          <EvaluationCard evaluationId={item} onRequestDelete={setEvaluationIdToDelete} />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <UnreadableRecordBanners />
            <SearchField label={getText('evaluations.search')} query={query} onChangeQuery={setQuery} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            illustration={<IconTile name="magnify" />}
            title={getText('common.noMatches')}
            message={getText('evaluations.noMatchesMessage', { query: query.trim() })}
          >
            <Button variant="secondary" label={getText('evaluations.showAll')} onPress={() => setQuery('')} />
          </EmptyState>
        }
      />
      {evaluationIdToDelete !== null && (
        <DeleteEvaluationDialog
          evaluationId={evaluationIdToDelete}
          onClose={() => setEvaluationIdToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: 12, paddingBottom: 12 } });
