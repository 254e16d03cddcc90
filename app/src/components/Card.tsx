import { Children, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, RADII } from '../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.segment, styles.top, styles.bottom, style]} />;
}

interface CardSegmentProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One of `count` adjacent rows that together look like one card. For virtualized lists. */
export function CardSegment({ index, count, children }: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.segment, index === 0 && styles.top, index === count - 1 && styles.bottom]}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardGroup({ children }: { children: ReactNode }): ReactElement {
  const rows = Children.toArray(children);
  return (
    <View>
      {Children.map(rows, (row, index) => (
        <CardSegment index={index} count={rows.length}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
    overflow: 'hidden',
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  bottom: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
