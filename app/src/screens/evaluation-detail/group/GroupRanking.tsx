import type { Category, GroupResult } from '@rankshape/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { CardSegment } from '../../../components/Card';
import { RankTransition } from '../../../components/RankTransition';
import { VirtualList } from '../../../components/VirtualList';
import { SCREEN_PADDING } from '../../../theme';
import { GroupResultCard } from './GroupResultCard';
import { GroupResultRow } from './GroupResultRow';

const CARD_MARGIN = 12;

export interface GroupListProps {
  /** In rank order. */
  results: GroupResult[];
  categories: Category[];
  header: ReactElement;
}

/** The ranking, below the details of the selected participant. Without a selection, the details follow the leader. */
export function GroupRanking({ results, categories, header }: GroupListProps): ReactElement {
  const listRef = useRef<FlashListRef<GroupResult>>(null);
  const headerHeight = useRef(0);
  const isMotionReduced = useReducedMotion();
  const [selectedId, setSelectedId] = useState<string>();
  const displayedResult = results.find(({ participant }) => participant.id === selectedId) ?? results[0];

  function selectParticipant(participantId: string): void {
    setSelectedId(participantId);
    const offset = SCREEN_PADDING + headerHeight.current - CARD_MARGIN;
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }

  return (
    <VirtualList
      ref={listRef}
      hasBottomInset
      data={results}
      keyExtractor={(result) => result.participant.id}
      renderItem={({ item, index }) => (
        <RankTransition participantId={item.participant.id} index={index}>
          <CardSegment index={index} count={results.length}>
            <GroupResultRow
              result={item}
              categories={categories}
              isSelected={item === displayedResult}
              onPress={selectParticipant}
            />
          </CardSegment>
        </RankTransition>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <View
            onLayout={(event) => {
              headerHeight.current = event.nativeEvent.layout.height;
            }}
          >
            {header}
          </View>
          {displayedResult && (
            <GroupResultCard
              key={selectedId}
              result={displayedResult}
              categories={categories}
              isInitiallyExpanded={selectedId !== undefined}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: CARD_MARGIN } });
