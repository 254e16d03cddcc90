import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useAppStore, useRuntime } from '../store/hooks';
import { SCREEN_PADDING } from '../theme';
import { getText } from '../translations/getText';
import { Banner } from './Banner';

export function WriteFailureBanner(): ReactElement | null {
  const { writeQueue } = useRuntime();
  const hasWriteFailure = useAppStore((state) => state.hasWriteFailure);
  const [retryWrites, isRetrying] = useAsyncAction(writeQueue.flushChanges);
  if (!hasWriteFailure) return null;
  return (
    <Banner
      icon="content-save-alert-outline"
      message={getText('storage.writeFailed')}
      action={{ label: getText('common.retry'), onPress: retryWrites, isLoading: isRetrying }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_PADDING, marginTop: 12 } });
