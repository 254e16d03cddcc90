import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import type { ExportCard } from '../../export/cards';
import { useRuntime } from '../../store/hooks';
import { SCREEN_PADDING } from '../../theme';
import { getText } from '../../translations/getText';
import type { CardActionStatus } from './useCardActions';

interface SaveErrorBannerProps {
  status: CardActionStatus;
  onRetry: (cards: ExportCard[], startIndex: number) => void;
}

export function SaveErrorBanner({ status, onRetry }: SaveErrorBannerProps): ReactElement | null {
  const { system } = useRuntime().services;
  if (status.name === 'permission-denied') {
    return (
      <Banner
        icon="image-off-outline"
        message={getText('export.permissionDenied')}
        action={{ label: getText('export.openSettings'), onPress: () => void system.openSettings() }}
        style={styles.banner}
      />
    );
  }
  if (status.name !== 'save-failed') return null;

  const { cards, savedCount } = status;
  return (
    <Banner
      icon="alert-circle-outline"
      message={getText(savedCount > 0 ? 'export.partlySaved' : 'export.saveFailed', {
        savedCount,
        cardCount: cards.length,
      })}
      action={{ label: getText('common.retry'), onPress: () => onRetry(cards, savedCount) }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginHorizontal: SCREEN_PADDING, marginVertical: 8 } });
