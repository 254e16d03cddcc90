import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 240;

interface RankTransitionProps {
  participantId: string;
  index: number;
  children: ReactNode;
}

/** Slides a row from its previous index. A row that is recycled for another participant does not animate. */
export function RankTransition({ participantId, index, children }: RankTransitionProps): ReactElement {
  const previousRow = useRef({ participantId, index });
  const rowHeight = useRef(0);
  const offsetY = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  useLayoutEffect(() => {
    const previous = previousRow.current;
    previousRow.current = { participantId, index };
    if (previous.participantId !== participantId) {
      offsetY.set(0);
    } else if (previous.index !== index) {
      const startOffset = (previous.index - index) * rowHeight.current;
      offsetY.set(
        withSequence(withTiming(startOffset, { duration: 0 }), withTiming(0, { duration: DURATION_MS })),
      );
    }
  }, [participantId, index, offsetY]);

  return (
    <Animated.View
      style={animatedStyle}
      onLayout={(event) => {
        rowHeight.current = event.nativeEvent.layout.height;
      }}
    >
      {children}
    </Animated.View>
  );
}
