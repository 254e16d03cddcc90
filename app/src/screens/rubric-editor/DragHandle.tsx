import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';
import { Icon } from '../../components/Icon';
import { MIN_TOUCH_SIZE } from '../../theme';
import { getText } from '../../translations/getText';

interface DragHandleProps {
  categoryName: string;
  index: number;
  categoryCount: number;
  /** Called by the Move up and Move down accessibility actions. */
  onMove: (targetIndex: number) => void;
}

export function DragHandle({ categoryName, index, categoryCount, onMove }: DragHandleProps): ReactElement {
  const moves = [
    { name: 'moveUp', label: getText('rubricEditor.moveUp'), targetIndex: index - 1 },
    { name: 'moveDown', label: getText('rubricEditor.moveDown'), targetIndex: index + 1 },
  ].filter(({ targetIndex }) => targetIndex >= 0 && targetIndex < categoryCount);

  function handleAccessibilityAction(event: AccessibilityActionEvent): void {
    const move = moves.find(({ name }) => name === event.nativeEvent.actionName);
    if (!move) return;
    onMove(move.targetIndex);
    AccessibilityInfo.announceForAccessibility(
      getText('rubricEditor.moved', {
        category: categoryName,
        position: move.targetIndex + 1,
        categoryCount,
      }),
    );
  }

  return (
    <Sortable.Handle>
      <View
        accessible
        role="button"
        aria-label={getText('rubricEditor.reorder', { category: categoryName })}
        accessibilityActions={moves.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={handleAccessibilityAction}
        style={styles.handle}
      >
        <Icon name="drag-vertical" size={24} />
      </View>
    </Sortable.Handle>
  );
}

const styles = StyleSheet.create({
  handle: { width: MIN_TOUCH_SIZE, height: 48, alignItems: 'center', justifyContent: 'center' },
});
