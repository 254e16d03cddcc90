import { useRecyclingState } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, MAX_PINNED_FONT_SCALE, RADII } from '../../theme';
import { getText } from '../../translations/getText';

interface SwipeToDeleteRowProps {
  /** A change of `itemId` means that the list recycled this row, which closes it. */
  itemId: string;
  label: string;
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

/** A button that offers Delete on a left swipe and as an accessibility action. */
export function SwipeToDeleteRow({
  itemId,
  label,
  onPress,
  onDelete,
  children,
}: SwipeToDeleteRowProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useRecyclingState(false, [itemId]);

  useLayoutEffect(() => {
    swipeableRef.current?.reset();
  }, [itemId]);

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableClose={() => setIsOpen(false)}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isOpen}
          aria-label={getText('common.delete')}
          onPress={handleDelete}
          style={styles.deleteButton}
        >
          <Icon name="trash-can-outline" color="onFilled" />
          <AppText variant="captionStrong" color="onFilled" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {getText('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      <Touchable
        aria-label={label}
        accessibilityActions={[{ name: 'delete', label: getText('common.delete') }]}
        onAccessibilityAction={handleDelete}
        // A tap on an open row only closes it.
        onPress={isOpen ? undefined : onPress}
      >
        {children}
      </Touchable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Hides the Delete button behind a row that is dimmed by a press.
  content: { backgroundColor: colors.background },
  deleteButton: {
    width: 80,
    marginLeft: 8,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
    backgroundColor: colors.dangerButton,
  },
}));
