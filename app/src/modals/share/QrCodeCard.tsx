import { MAX_VOTE_COUNT } from '@rankshape/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { useIsCompactLayout } from '../../hooks/layoutHooks';
import { COLORS, RADII } from '../../theme';
import { joinDetails } from '../../translations/descriptions';
import { getText } from '../../translations/getText';

// Scanners expect dark modules on a light margin, so the code ignores the color scheme.
const { text: MODULE_COLOR, surface: MARGIN_COLOR } = COLORS.light;

export function QrCodeCard({ url, voteCount }: { url: string; voteCount: number }): ReactElement {
  const size = useIsCompactLayout() ? 136 : 176;
  return (
    <Card style={styles.card}>
      <View accessible role="img" aria-label={getText('shareSheet.qrCode')} style={styles.quietZone}>
        <QRCode value={url} size={size} color={MODULE_COLOR} backgroundColor={MARGIN_COLOR} />
      </View>
      <AppText variant="caption" color="textSecondary" style={styles.caption}>
        {joinDetails(
          getText(voteCount < MAX_VOTE_COUNT ? 'shareSheet.scan' : 'shareSheet.full'),
          getText('shareSheet.capacity', { voteCount, maxVoteCount: MAX_VOTE_COUNT }),
        )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 12, gap: 8 },
  quietZone: { padding: 16, borderRadius: RADII.field, backgroundColor: MARGIN_COLOR },
  caption: { textAlign: 'center' },
});
