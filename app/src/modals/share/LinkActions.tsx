import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../store/hooks';
import { MAX_PINNED_FONT_SCALE, MIN_TOUCH_SIZE } from '../../theme';
import { getText } from '../../translations/getText';
import { useShowSnackbar } from '../SnackbarHost';

const CONFIRMATION_DURATION_MS = 2000;

/** The link, with the buttons that copy, share and open it. */
export function LinkActions({ url, title }: { url: string; title: string }): ReactElement {
  const { system } = useRuntime().services;
  const showSnackbar = useShowSnackbar();
  const [isCopied, setIsCopied] = useState(false);
  const copyColor = isCopied ? 'success' : 'accent';

  useEffect(() => {
    if (!isCopied) return;
    AccessibilityInfo.announceForAccessibility(getText('shareSheet.copied'));
    const timeoutId = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isCopied]);

  function reportFailure(): void {
    showSnackbar({ message: getText('shareSheet.systemFailure') });
  }

  return (
    <>
      <Card style={styles.linkRow}>
        <AppText numberOfLines={1} style={styles.link}>
          {url.replace(/^https:\/\//, '')}
        </AppText>
        <Touchable
          onPress={() => void system.copyText(url).then(() => setIsCopied(true), reportFailure)}
          style={styles.copyButton}
        >
          <Icon name={isCopied ? 'check' : 'content-copy'} size={16} color={copyColor} />
          <AppText variant="label" color={copyColor} maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {getText(isCopied ? 'shareSheet.copied' : 'shareSheet.copy')}
          </AppText>
        </Touchable>
      </Card>
      <View style={styles.buttonRow}>
        <Button
          icon="share-variant-outline"
          label={getText('shareSheet.shareLink')}
          onPress={() =>
            void system.shareText(getText('shareSheet.invitation', { title, url })).catch(reportFailure)
          }
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="open-in-new"
          label={getText('shareSheet.openLink')}
          onPress={() => void system.openUrl(url).catch(reportFailure)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  linkRow: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  link: { flex: 1 },
  copyButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
  },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1 },
});
