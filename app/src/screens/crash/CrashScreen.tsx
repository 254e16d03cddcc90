import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Gradient } from '../../components/Gradient';
import { IconTile } from '../../components/IconTile';
import { getText } from '../../translations/getText';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Gradient style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<IconTile name="alert-circle-outline" tone="danger" />}
          title={getText('crash.title')}
          message={getText('crash.message')}
        >
          <Button label={getText('crash.retry')} icon="refresh" onPress={resetErrorBoundary} />
        </EmptyState>
      </ScrollView>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingVertical: 64 },
});
