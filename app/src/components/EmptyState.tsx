import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';

interface EmptyStateProps {
  /** An `IconTile` or a drawing. */
  illustration: ReactNode;
  title: string;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Card style={styles.card}>
      {illustration}
      <AppText role="heading" variant="title" style={styles.title}>
        {title}
      </AppText>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 24, gap: 8 },
  title: { alignSelf: 'stretch', textAlign: 'center', marginTop: 4 },
  message: { alignSelf: 'stretch', textAlign: 'center' },
  actions: { alignSelf: 'stretch', marginTop: 8, gap: 8 },
});
